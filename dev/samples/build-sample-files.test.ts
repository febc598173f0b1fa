import { isValidIBAN } from 'ibantools';

import { MAX_FILE_SIZE } from '@/constants/limits';
import { openEnvelope } from '@/parsers/cades/open-envelope';
import { isEmail } from '@/parsers/email/detect-email';
import { parseEmail } from '@/parsers/email/parse-email';
import type { ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';
import { isInvoiceRoot, parseInvoices } from '@/parsers/fatturapa/parse-invoices';
import { parseXml, readXmlRootName } from '@/parsers/xml/parse-xml';
import { isZip } from '@/parsers/zip/detect-zip';
import { openZip } from '@/parsers/zip/open-zip';

import { TEST_TRUSTED_LIST } from '../test-authority';
import { buildSampleFiles, SAMPLE_OWN_VAT_ID } from './build-sample-files';
import { buildStressFiles } from './build-stress-files';
import { IBANS } from './sample-parties';
import type { SampleFile } from './sample.types';

const TODAY = '2027-01-10';

async function readSamples(files: SampleFile[]) {
  const invoices: ParsedInvoice[] = [];
  const signatureStatuses: string[] = [];
  const queue = [...files];
  for (const { name, bytes } of queue) {
    if (isZip(bytes)) {
      for (const entry of (await openZip(bytes)).entries) {
        queue.push({ name: entry.fileName, bytes: await entry.read(MAX_FILE_SIZE) });
      }
    } else if (isEmail(bytes)) {
      const { attachments } = await parseEmail(bytes);
      queue.push(...attachments.map((file) => ({ name: file.fileName, bytes: file.bytes })));
    } else if (name.endsWith('.p7m')) {
      const { content, report } = await openEnvelope(bytes, {
        subtle: crypto.subtle,
        trustedList: TEST_TRUSTED_LIST,
        now: new Date(TODAY),
      });
      signatureStatuses.push(report.status);
      if (content) queue.push({ name: '', bytes: content });
    } else if (isInvoiceRoot(readXmlRootName(bytes) ?? '')) {
      invoices.push(...parseInvoices(parseXml(bytes)));
    }
  }
  return { invoices, signatureStatuses };
}

describe('buildSampleFiles', () => {
  it('builds equal bytes for equal dates', async () => {
    const buildText = async () => (await buildSampleFiles(TODAY)).map(({ bytes }) => bytes.join());

    expect(await buildText()).toEqual(await buildText());
  });

  it('builds readable invoices of the owner, dated in the 13 months up to today', async () => {
    const { invoices } = await readSamples(await buildSampleFiles(TODAY));

    expect(invoices).toHaveLength(69);
    for (const { date, supplier, customer } of invoices) {
      expect(date >= '2025-12-10' && date <= TODAY).toBe(true);
      expect([supplier.vatId, customer.vatId]).toContain(SAMPLE_OWN_VAT_ID);
    }
  });

  it('has valid signatures except for one invalid and one indeterminate', async () => {
    const { signatureStatuses } = await readSamples(await buildSampleFiles(TODAY));

    expect(signatureStatuses.filter((status) => status !== 'valid').sort()).toEqual([
      'indeterminate',
      'invalid',
    ]);
  });

  it.each(Object.values(IBANS))('uses the valid IBAN %s', (iban) => {
    expect(isValidIBAN(iban)).toBe(true);
  });
});

describe('buildStressFiles', () => {
  it('has an 80-character name, a total of 99,999,999.99 and 300 lines', async () => {
    const [largest, longest] = (await readSamples(buildStressFiles(TODAY))).invoices;

    expect(largest?.supplier.name).toHaveLength(80);
    expect(largest?.amounts.totalCents).toBe(9_999_999_999);
    expect(longest?.lines).toHaveLength(300);
  });
});
