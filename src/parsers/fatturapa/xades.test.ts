import { parseBuiltXml } from '../../../test/support/parse-invoice';
import { readXadesCertificates, readXadesSigningTime } from './parse-invoices';

const parseSignedXml = (content: string) =>
  parseBuiltXml({}, ['</p:FatturaElettronica>', `<ds:Signature>${content}</ds:Signature>$&`]);
const wrapInElements = (path: string, text: string) =>
  path.split('/').reduceRight((content, name) => `<${name}>${content}</${name}>`, text);

describe('readXadesCertificates', () => {
  it('returns null for an unsigned invoice', () => {
    expect(readXadesCertificates(parseBuiltXml())).toBeNull();
  });

  it.each([
    ['AQ&#13;\nID', [Uint8Array.of(1, 2, 3)]],
    ['not base64!', []],
  ])('reads the certificate %j of a signed invoice', (base64, expected) => {
    const xml = parseSignedXml(wrapInElements('ds:KeyInfo/ds:X509Data/ds:X509Certificate', base64));

    expect(readXadesCertificates(xml)).toEqual(expected);
  });
});

describe('readXadesSigningTime', () => {
  const path =
    'ds:Object/x:QualifyingProperties/x:SignedProperties/x:SignedSignatureProperties/x:SigningTime';

  it.each([
    ['2026-04-01T09:30:00+02:00', '2026-04-01T07:30:00.000Z'],
    ['2026-04-01T09:30:00', '2026-04-01T09:30:00.000Z'],
    ['unknown', null],
  ])('reads %s as %s', (text, expected) => {
    expect(readXadesSigningTime(parseSignedXml(wrapInElements(path, text)))).toBe(expected);
  });
});
