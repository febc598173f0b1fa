import fc from 'fast-check';

import type { Bytes } from '@/lib/bytes';

import { buildEmail, buildPec } from '../../../test/builders/email';
import { parseEmail } from './parse-email';

const encodeText = (text: string) => new TextEncoder().encode(text);
const encodeLatin1 = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

async function listFileNames(email: Bytes): Promise<string[]> {
  return (await parseEmail(email)).attachments.map(({ fileName }) => fileName);
}

describe('parseEmail', () => {
  afterEach(() => jest.restoreAllMocks());

  it('reads the headers and the text', async () => {
    const email = buildEmail({
      subject: 'Fattura n° 1',
      from: 'Anna Neri <anna@example.com>',
      to: 'a@example.com, Studio: b@example.com;',
      date: '2026-03-31T08:00:00.000Z',
      text: 'Cordialità',
    });

    expect((await parseEmail(email)).message).toEqual({
      subject: 'Fattura n° 1',
      fromName: 'Anna Neri',
      fromAddress: 'anna@example.com',
      toAddresses: ['a@example.com', 'b@example.com'],
      sentAt: '2026-03-31T08:00:00.000Z',
      bodyText: 'Cordialità',
      pecType: null,
    });
  });

  it("parses with React Native's Blob, which rejects binary parts", async () => {
    const NativeBlob = jest.requireActual<{ default: typeof Blob }>(
      'react-native/Libraries/Blob/Blob',
    ).default;
    jest.spyOn(globalThis, 'Blob').mockImplementation((parts) => new NativeBlob(parts));
    expect(() => new Blob([new Uint8Array(1)])).toThrow('not supported');
    const pec = buildPec({ attachments: [{ fileName: 'a.xml', content: '<a/>' }] });

    expect(await listFileNames(pec)).toEqual(['a.xml']);
  });

  it.each(['\ufeff', 'From - Tue Mar 31 10:00:00 2026\n'])(
    'skips the preamble %j',
    async (text) => {
      const { message } = await parseEmail(encodeText(`${text}From: a@example.com\n\nTesto`));

      expect(message).toMatchObject({ fromAddress: 'a@example.com', bodyText: 'Testo' });
    },
  );

  it('decodes legacy charsets in the subject and the body', async () => {
    const email = encodeLatin1(
      'Subject: =?iso-8859-1?Q?Novit=E0?=\nContent-Type: text/plain; charset=iso-8859-15\n\n5 \xa4',
    );

    expect((await parseEmail(email)).message).toMatchObject({ subject: 'Novità', bodyText: '5 €' });
  });

  it.each([undefined, ' '])('converts HTML to text when the text part is %j', async (text) => {
    const html =
      '<style>p{color:red}</style><script>run()</script><p>Citt&agrave; &amp; <b>5&#8364;</b></p>' +
      '<img src="https://example.com/pixel.gif"><p>Saluti</p>';

    const { message } = await parseEmail(buildEmail({ text, html }));

    expect(message.bodyText).toBe('Città & 5€\n\nSaluti');
  });

  it('returns the exact bytes of base64 content at any line length', async () => {
    const lineLengths = fc.integer({ min: 1, max: 90 });

    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ size: 'medium' }), lineLengths, async (bytes, length) => {
        const body = btoa(String.fromCharCode(...bytes)).replace(
          RegExp(`.{${length}}`, 'g'),
          '$&\n',
        );
        const header = 'Content-Type: application/pdf\nContent-Transfer-Encoding: base64';
        const { attachments } = await parseEmail(encodeText(`${header}\n\n${body}`));
        expect(attachments[0]?.bytes).toEqual(bytes);
      }),
      { seed: 1 },
    );
  });

  it('lets timers run while it parses a large message', async () => {
    const email = buildEmail({ attachments: [{ content: new Uint8Array(100_000) }] });
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
    const handleTimeout = jest.fn();
    setTimeout(handleTimeout, 0);

    await parseEmail(email);

    expect(handleTimeout).toHaveBeenCalled();
  });

  it('rejects a message whose parts nest without bound', async () => {
    const parts = Array.from(
      { length: 300 },
      (_, index) => `Content-Type: multipart/mixed; boundary=b${index}\n\n--b${index}\n`,
    );

    await expect(parseEmail(encodeText(parts.join('')))).rejects.toMatchObject({
      code: 'email-malformed',
    });
  });
});

describe('parseEmail attachments', () => {
  it('names a nameless attachment after its type', async () => {
    const attachments = [{ content: 'a', mimeType: 'application/pdf' }, { content: 'b' }];

    expect(await listFileNames(buildEmail({ attachments }))).toEqual([
      'attachment-1.pdf',
      'attachment-2.bin',
    ]);
  });

  it('removes the path from a name', async () => {
    const email = buildEmail({ attachments: [{ fileName: '../../città.xml', content: 'a' }] });

    expect(await listFileNames(email)).toEqual(['città.xml']);
  });

  it('keeps a named text part that is marked inline', async () => {
    const email = buildEmail({
      attachments: [
        { fileName: 'a.xml', content: '<a/>', mimeType: 'text/plain', disposition: 'inline' },
      ],
    });

    expect(await listFileNames(email)).toEqual(['a.xml']);
  });

  it('omits only the small images that the HTML displays', async () => {
    const mimeType = 'image/png';
    const email = buildEmail({
      html: '<img src="cid:logo"><img src="cid:photo">',
      attachments: [
        { fileName: 'logo.png', mimeType, contentId: 'logo', content: 'small' },
        { fileName: 'photo.png', mimeType, contentId: 'photo', content: new Uint8Array(200_000) },
        { fileName: 'scan.png', mimeType, contentId: 'scan', content: 'small' },
      ],
    });

    expect(await listFileNames(email)).toEqual(['photo.png', 'scan.png']);
  });

  it('returns an attached ordinary message as an .eml file', async () => {
    const content = buildEmail({ subject: 'Preventivo' });
    const mimeType = 'message/rfc822';
    const email = buildEmail({
      attachments: [{ fileName: 'Preventivo', mimeType, disposition: 'inline', content }],
    });

    expect((await parseEmail(email)).attachments).toEqual([
      { fileName: 'Preventivo.eml', mimeType, bytes: content },
    ]);
  });

  it('keeps the attachments of a truncated message', async () => {
    const attachments = ['a.xml', 'b.xml'].map((fileName) => ({
      fileName,
      content: 'text'.repeat(100),
    }));

    expect(await listFileNames(buildEmail({ attachments }).slice(0, -100))).toEqual([
      'a.xml',
      'b.xml',
    ]);
  });
});
