import type { Bytes } from '@/lib/bytes';
import { addCalendarDays, countDaysBetween, type IsoDate } from '@/lib/dates';

import type { SigningSubtle } from '../../test/builders/certificate-signature';
import { buildEmail, buildPec } from '../../test/builders/email';
import { buildEnvelope } from '../../test/builders/envelope';
import { buildInvoiceBytes } from '../../test/builders/invoice';
import { buildPdf } from '../../test/builders/pdf';
import { buildPortalMetadataBytes, buildSdiReceiptBytes } from '../../test/builders/sdi';
import { buildZip } from '../../test/builders/zip';
import { listIssuedInvoices } from './issued-invoices';
import { listReceivedInvoices } from './received-invoices';
import { PARTIES, SIGNERS } from './sample-parties';
import type { SampleFile, SampleInvoice } from './sample.types';

export { SAMPLE_OWN_VAT_ID } from './sample-parties';

interface InvoiceFile extends SampleFile {
  invoice: SampleInvoice;
  sdiId: string;
}

const OWNER_PEC_ADDRESS = 'marta.ferri@pec.example';
const FIRST_SDI_ID = 9_900_410_000;
/** The portal archive holds the received invoices of this range of ages. */
const PORTAL_DAYS_AGO = { min: 100, max: 190 };
const REJECTION_REASON = { code: '00311', description: 'CodiceDestinatario non valido' };

const toTimestamp = (date: IsoDate) => `${date}T09:42:00.000Z`;

async function buildInvoiceFile(
  invoice: SampleInvoice,
  index: number,
  subtle?: SigningSubtle,
): Promise<InvoiceFile> {
  const name = `${invoice.supplier.vatId}_${String(index + 1).padStart(5, '0')}.xml`;
  const bytes = buildInvoiceBytes(invoice);
  const file = { name, bytes, invoice, sdiId: String(FIRST_SDI_ID + index) };
  if (!invoice.envelope) return file;
  const signingTime = new Date(toTimestamp(invoice.date));
  const envelope = await buildEnvelope(bytes, { ...invoice.envelope, signingTime, subtle });
  return { ...file, name: `${name}.p7m`, bytes: envelope };
}

export function buildInvoiceFiles(today: IsoDate, subtle?: SigningSubtle): Promise<InvoiceFile[]> {
  const invoices = [...listReceivedInvoices(today), ...listIssuedInvoices(today)];
  return Promise.all(invoices.map((invoice, index) => buildInvoiceFile(invoice, index, subtle)));
}

function getSdiFields({ name, sdiId, invoice }: InvoiceFile) {
  return { sdiId, invoiceFileName: name, date: invoice.date };
}

/** Returns the invoice as it reaches the user: alone, or attached to a message. */
function applyDelivery({ name, bytes, invoice, sdiId }: InvoiceFile): SampleFile {
  const { supplier, number, deliveredBy } = invoice;
  if (!deliveredBy) return { name, bytes };
  const message = {
    to: OWNER_PEC_ADDRESS,
    date: toTimestamp(invoice.date),
    attachments: [{ fileName: name, content: bytes }],
  };
  if (deliveredBy === 'pec') {
    const pec = buildPec({
      ...message,
      from: 'Sistema di Interscambio <sdi@pec.example>',
      subject: `Invio File ${sdiId}`,
      text: `Invio file ${name}, con identificativo ${sdiId}. In allegato il file con la fattura.`,
    });
    return { name: 'posta-certificata.eml', bytes: pec };
  }
  const email = buildEmail({
    ...message,
    from: `${supplier.name} <negozio@trematite.example>`,
    subject: `La tua fattura n. ${number}`,
    html: `<style>p{margin:0}</style><p>Ciao Marta,</p><p>grazie per l&rsquo;acquisto! In allegato trovi la fattura <b>n. ${number}</b>.</p><p>A presto,<br>${supplier.name}</p>`,
  });
  return { name: `fattura-${number}.eml`, bytes: email };
}

function listReceipts(file: InvoiceFile): SampleFile[] {
  const type = file.invoice.sdiReceipt;
  if (!type) return [];
  const isRejected = type === 'rejected';
  const reasons = isRejected ? [REJECTION_REASON] : [];
  return [
    {
      name: file.name.replace(/\.xml.*/, `_${isRejected ? 'NS' : 'RC'}_001.xml`),
      bytes: buildSdiReceiptBytes({ ...getSdiFields(file), type, reasons }),
    },
  ];
}

export async function buildPortalArchive(files: InvoiceFile[]): Promise<SampleFile> {
  const entries: Record<string, Bytes> = {};
  for (const file of files) {
    entries[file.name] = file.bytes;
    entries[`${file.name}_metaDato.xml`] = buildPortalMetadataBytes(getSdiFields(file));
  }
  return { name: 'fatture-ricevute.zip', bytes: await buildZip(entries) };
}

async function buildSignedContract(today: IsoDate, subtle?: SigningSubtle): Promise<SampleFile> {
  const contract = buildPdf(
    `Contratto di collaborazione\ntra ${PARTIES.agency.name} e ${PARTIES.owner.name}\n\nOggetto: nuova identità visiva e manuale del marchio.`,
  );
  const signingTime = new Date(toTimestamp(addCalendarDays(today, -68)));
  const signers = [SIGNERS.agency, SIGNERS.owner].map((signer) => ({ ...signer, signingTime }));
  return {
    name: 'Contratto Studio Lumen.pdf.p7m',
    bytes: await buildEnvelope(contract, { signers, subtle }),
  };
}

function buildMunicipalNotice(today: IsoDate): SampleFile {
  const notice = buildPdf('Comune di Verona\nAvviso di pagamento TARI\n\nDocumento di esempio.');
  const pec = buildPec({
    from: 'Comune di Verona <tributi@pec.comune.example>',
    to: OWNER_PEC_ADDRESS,
    subject: 'Avviso TARI',
    date: toTimestamp(addCalendarDays(today, -6)),
    text: 'Gentile contribuente,\n\nin allegato trova l’avviso di pagamento della tassa sui rifiuti per i locali di Corso Milano 4.\n\nCordiali saluti,\nUfficio Tributi',
    attachments: [{ fileName: 'avviso-tari.pdf', mimeType: 'application/pdf', content: notice }],
  });
  return { name: 'avviso-tari.eml', bytes: pec };
}

/**
 * Builds the 13 months up to `today` of an invented graphic designer. Equal dates give equal bytes.
 * The valid signatures chain to `TEST_TRUSTED_LIST`.
 */
export async function buildSampleFiles(
  today: IsoDate,
  subtle?: SigningSubtle,
): Promise<SampleFile[]> {
  const files = await buildInvoiceFiles(today, subtle);
  const isInPortalArchive = ({ invoice }: InvoiceFile) => {
    const daysAgo = countDaysBetween(invoice.date, today);
    const isReceived = invoice.customer === PARTIES.owner;
    return isReceived && daysAgo >= PORTAL_DAYS_AGO.min && daysAgo < PORTAL_DAYS_AGO.max;
  };

  return [
    await buildPortalArchive(files.filter(isInPortalArchive)),
    ...files.filter((file) => !isInPortalArchive(file)).map(applyDelivery),
    ...files.flatMap(listReceipts),
    await buildSignedContract(today, subtle),
    buildMunicipalNotice(today),
  ];
}
