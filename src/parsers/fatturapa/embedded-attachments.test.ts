import {
  parseBuiltInvoice,
  parseBuiltXml,
  setElementText,
} from '../../../test/support/parse-invoice';
import { readEmbeddedAttachment } from './parse-invoices';

const PDF = new TextEncoder().encode('%PDF-1.4 invented');
const BINARY = Uint8Array.from({ length: 256 }, (_, index) => index);
const attachments = [{ fileName: 'data.bin', bytes: BINARY, description: 'Dettaglio' }];

describe('embedded attachments', () => {
  it('lists the name, description and decoded size', () => {
    expect(parseBuiltInvoice({ attachments }).attachments).toEqual([
      { fileName: 'data.bin', description: 'Dettaglio', size: 256 },
    ]);
  });

  it('returns the bytes at a body and attachment index', () => {
    const bodies = [{}, { attachments: [{ fileName: 'a.pdf', bytes: PDF }, ...attachments] }];

    expect(readEmbeddedAttachment(parseBuiltXml({ bodies }), 1, 1)).toEqual({
      fileName: 'data.bin',
      bytes: BINARY,
    });
  });

  it.each(['YW&#13;\nJj&#xD;\nZA&#61;&#61;', '\n<![CDATA[YWJj\nZA==]]>\n', 'YWJjZA'])(
    'decodes the content %j',
    (content) => {
      const xml = parseBuiltXml({ attachments }, setElementText('Attachment', content));

      expect(new TextDecoder().decode(readEmbeddedAttachment(xml, 0, 0).bytes)).toBe('abcd');
    },
  );

  it('fails only on opening content that is not base64', () => {
    const edit = setElementText('Attachment', '%%%');

    expect(parseBuiltInvoice({ attachments }, edit).attachments).toHaveLength(1);
    expect(() => readEmbeddedAttachment(parseBuiltXml({ attachments }, edit), 0, 0)).toThrow(
      expect.objectContaining({ code: 'xml-malformed' }),
    );
  });

  it.each([
    [{ fileName: 'foto', format: 'PNG' }, 'foto.png'],
    [{ fileName: 'foto n.12', format: 'image/jpeg' }, 'foto n.12.jpeg'],
    [{ fileName: 'foto.jpg', format: 'JPEG' }, 'foto.jpg'],
    [{ fileName: 'dati.csv', format: 'CSV', compression: 'ZIP' }, 'dati.csv.zip'],
    [{ fileName: 'dati.ZIP', format: 'CSV', compression: 'ZIP' }, 'dati.ZIP'],
    [{ fileName: 'C:\\Fatture\\copia', bytes: PDF, compression: 'ZIP' }, 'copia.pdf'],
  ])('names attachment %# after its format', (attachment, expected) => {
    const invoice = parseBuiltInvoice({ attachments: [{ bytes: BINARY, ...attachment }] });

    expect(invoice.attachments[0]?.fileName).toBe(expected);
  });
});
