import { MAX_CONTAINER_DEPTH } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';

import { buildEmail, buildPec } from '../../../test/builders/email';
import { parseEmail } from './parse-email';

const INNER = {
  subject: 'Fattura 12',
  from: 'fornitore@pec.example.com',
  text: 'In allegato la fattura.',
  attachments: [{ fileName: 'fattura.xml', content: '<a/>' }],
};
const INNER_FIELDS = { subject: INNER.subject, fromAddress: INNER.from, bodyText: INNER.text };
const PEC_HEADERS = { 'X-Trasporto': 'posta-certificata' };
const CERTIFICATION_DATA = {
  fileName: 'daticert.xml',
  content: '<postacert tipo="posta-certificata"/>',
};
const ATTACHED_PEC = { fileName: 'pec.eml', content: buildPec(INNER) };
const NOTE = { fileName: 'nota.pdf', content: 'nota' };

async function summarizeEmail(bytes: Bytes) {
  const { message, attachments } = await parseEmail(bytes);
  return { ...message, fileNames: attachments.map(({ fileName }) => fileName) };
}

describe('a PEC', () => {
  it('is the inner message without the transport parts', async () => {
    expect(await summarizeEmail(buildPec(INNER))).toMatchObject({
      ...INNER_FIELDS,
      pecType: 'message',
      fileNames: ['fattura.xml'],
    });
  });

  it('takes the date of the envelope when the inner message has none', async () => {
    const pec = buildPec({ date: '2026-05-04T10:00:00.000Z', headers: { Date: '' } });

    expect((await summarizeEmail(pec)).sentAt).toBe('2026-05-04T10:00:00.000Z');
  });

  it('keeps an inner message that cannot be parsed as an attachment', async () => {
    const content = `Content-Type: multipart/mixed; boundary=b\n\n${'--b\n\n'.repeat(10_001)}`;
    const attachments = [CERTIFICATION_DATA, { fileName: 'postacert.eml', content }];

    expect(await summarizeEmail(buildEmail({ headers: PEC_HEADERS, attachments }))).toMatchObject({
      pecType: 'message',
      fileNames: ['postacert.eml'],
    });
  });
});

describe('uncertified mail', () => {
  it('is unwrapped from an anomaly envelope without the PEC label', async () => {
    expect(await summarizeEmail(buildPec({ ...INNER, type: 'anomaly' }))).toMatchObject({
      ...INNER_FIELDS,
      pecType: null,
      fileNames: ['fattura.xml'],
    });
  });

  it.each([
    ['the header alone', { headers: PEC_HEADERS }],
    ['daticert.xml alone', { attachments: [CERTIFICATION_DATA] }],
    [
      'a header that daticert.xml contradicts',
      { headers: { 'X-Ricevuta': 'accettazione' }, attachments: [CERTIFICATION_DATA] },
    ],
  ])('is not labelled for %s', async (_, options) => {
    expect((await summarizeEmail(buildEmail(options))).pecType).toBeNull();
  });
});

describe('a PEC receipt', () => {
  it.each([
    'acceptance',
    'non-acceptance',
    'taken-in-charge',
    'delivery-error',
    'delivery-warning',
    'virus-detected',
  ] as const)('has the type %s', async (type) => {
    expect(await summarizeEmail(buildPec({ type }))).toMatchObject({
      pecType: type,
      fileNames: [],
    });
  });

  it('keeps its own subject and gains the attachments of the delivered message', async () => {
    expect(await summarizeEmail(buildPec({ ...INNER, type: 'delivery' }))).toMatchObject({
      subject: 'CONSEGNA: Fattura 12',
      pecType: 'delivery',
      fileNames: ['fattura.xml'],
    });
  });
});

describe('a forwarded PEC', () => {
  it.each([
    ['ordinary mail', buildEmail],
    ['another PEC', buildPec],
  ])('is the inner message when sent by %s', async (_, buildForward) => {
    expect(await summarizeEmail(buildForward({ attachments: [ATTACHED_PEC] }))).toMatchObject({
      ...INNER_FIELDS,
      pecType: 'message',
      fileNames: ['fattura.xml'],
    });
  });

  it('keeps the files that the forward adds', async () => {
    const email = buildEmail({ subject: 'I: Fattura 12', attachments: [ATTACHED_PEC, NOTE] });

    expect(await summarizeEmail(email)).toMatchObject({
      ...INNER_FIELDS,
      fileNames: ['fattura.xml', 'nota.pdf'],
    });
  });

  it('is unwrapped without the PEC label when forwarded inline', async () => {
    const innerMessage = { fileName: 'postacert.eml', content: buildEmail(INNER) };
    const email = buildEmail({ attachments: [CERTIFICATION_DATA, innerMessage] });

    expect(await summarizeEmail(email)).toMatchObject({
      ...INNER_FIELDS,
      pecType: null,
      fileNames: ['fattura.xml'],
    });
  });

  it.each([
    ['another document', NOTE],
    ['a second PEC', ATTACHED_PEC],
  ])('stays an attachment of a message that also encloses %s', async (_, attachment) => {
    const email = buildEmail({ subject: 'Pratica', attachments: [ATTACHED_PEC, attachment] });

    expect(await summarizeEmail(email)).toMatchObject({
      subject: 'Pratica',
      fileNames: ['pec.eml', attachment.fileName],
    });
  });

  it('stays an attachment past MAX_CONTAINER_DEPTH', async () => {
    let content = buildPec(INNER);
    for (let depth = 0; depth < MAX_CONTAINER_DEPTH; depth++) {
      content = buildPec({ attachments: [{ fileName: 'pec.eml', content }] });
    }

    expect((await summarizeEmail(content)).fileNames).toEqual(['pec.eml']);
  });
});
