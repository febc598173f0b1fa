import { isEmail } from './detect-email';

const encodeText = (text: string) => new TextEncoder().encode(text);
const MESSAGE = 'From: a@example.com\r\nSubject: Fattura\r\n\r\nTesto';

describe('isEmail', () => {
  it.each([
    ['CRLF line ends', MESSAGE],
    ['LF line ends', MESSAGE.replace(/\r/g, '')],
    ['a byte order mark', `\ufeff${MESSAGE}`],
    ['an mbox separator', `From - Tue Mar 31 10:00:00 2026\n${MESSAGE}`],
    ['an mbox separator and a body line like one', `From - Tue\n${MESSAGE}\n\nFrom Rome\nCiao`],
    [
      'only the fields of an S/MIME content',
      'Content-Type: multipart/mixed;\r\n boundary=b\r\n\r\n--b',
    ],
    ['long folded fields first', `X-Spam: a${'\r\n\tfolded'.repeat(2000)}\r\n${MESSAGE}`],
  ])('accepts a message with %s', (_, text) => {
    expect(isEmail(encodeText(text))).toBe(true);
  });

  it.each([
    ['an empty file', ''],
    ['a note that quotes a message', `Promemoria\n${MESSAGE}`],
    ['a note with labels', 'Date: 31 marzo\nSubject: riunione\n\nTesto'],
    ['an mbox of several messages', `From - Tue\r\n${MESSAGE}\r\n\r\n`.repeat(2)],
    ['a note with a type', 'Content-Type: text/plain\n\nTesto'],
    ['CSV', 'From,To,Subject,Date\na,b,c,d'],
    ['XML', `<p:FatturaElettronica>\n${MESSAGE}`],
    ['fields after the header block', `Nota: prova\n\n${MESSAGE}`],
  ])('rejects %s', (_, text) => {
    expect(isEmail(encodeText(text))).toBe(false);
  });
});
