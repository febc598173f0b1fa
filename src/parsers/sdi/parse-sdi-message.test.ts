import { buildPortalMetadataBytes, buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { parseXml } from '../xml/parse-xml';
import { isSdiRoot, parseSdiMessage } from './parse-sdi-message';

const parseBytes = (bytes: Uint8Array) => parseSdiMessage(parseXml(bytes));
const parseSource = (source: string) => parseBytes(new TextEncoder().encode(source));
const INVOICE_FILE = {
  sdiId: '0042',
  invoiceFileName: 'IT00990000010_00007.xml.p7m',
  invoiceFileHash: 'ab'.repeat(32),
  date: '2026-04-02',
};

describe('isSdiRoot', () => {
  it('tells a receipt from an invoice', () => {
    expect(['RicevutaConsegna', 'FatturaElettronica'].map(isSdiRoot)).toEqual([true, false]);
  });
});

describe('parseSdiMessage', () => {
  it.each([
    'metadata',
    'delivered',
    'rejected',
    'not-delivered',
    'accepted-by-recipient',
    'refused-by-recipient',
    'decision-rejected',
    'decision-period-expired',
    'undeliverable',
  ] as const)('reads a message of type %s', (type) => {
    expect(parseBytes(buildSdiReceiptBytes({ ...INVOICE_FILE, type }))).toEqual({
      ...INVOICE_FILE,
      type,
      reasons: [],
    });
  });

  it.each([
    ['<MetadatiInvioFile/>', 'metadata'],
    ['<NotificaScarto/>', 'rejected'],
    ['<NotificaMancataConsegna/>', 'not-delivered'],
    [
      '<NotificaEsitoCommittente><Esito>EC02</Esito></NotificaEsitoCommittente>',
      'refused-by-recipient',
    ],
  ])('reads the public administration form %s', (source, type) => {
    expect(parseSource(source).type).toBe(type);
  });

  it('lists every error of a rejection', () => {
    const reasons = [
      { code: '00002', description: 'Nome file duplicato' },
      { code: '00404', description: 'Fattura duplicata' },
    ];

    expect(parseBytes(buildSdiReceiptBytes({ type: 'rejected', reasons })).reasons).toEqual(
      reasons,
    );
  });

  it('keeps the reason for a refusal', () => {
    const reasons = [{ code: null, description: 'CIG mancante' }];

    expect(
      parseBytes(buildSdiReceiptBytes({ type: 'refused-by-recipient', reasons })).reasons,
    ).toEqual(reasons);
  });

  it('fails on a decision without an outcome', () => {
    expect(() => parseSource('<NotificaEsito/>')).toThrow(
      expect.objectContaining({ code: 'xml-malformed' }),
    );
  });

  it('reads portal metadata, with the hash in lower case', () => {
    const bytes = buildPortalMetadataBytes({ ...INVOICE_FILE, invoiceFileHash: 'AB'.repeat(32) });

    expect(parseBytes(bytes)).toEqual({ ...INVOICE_FILE, type: 'portal-metadata', reasons: [] });
  });
});
