import fc from 'fast-check';

import { createResponseParser } from './response-parser';

function parseChunks(chunks: readonly Uint8Array[]) {
  const parseChunk = createResponseParser();
  return chunks.flatMap(parseChunk).map(({ text, literals }) => ({
    text,
    literals: literals.map((literal) => Buffer.from(literal).toString('latin1')),
  }));
}

describe('createResponseParser', () => {
  it('returns the same responses wherever the stream is split', () => {
    const body = 'a\r\nA1 OK {3}\r\n\xff';
    const stream = Buffer.concat([
      Buffer.from(`* 1 FETCH (BODY[] {${body.length}}\r\n${body} UID 7)\r\n`, 'latin1'),
      Buffer.from('A1 OK già\r\n'),
    ]);

    for (let index = 0; index <= stream.length; index += 1) {
      expect(parseChunks([stream.subarray(0, index), stream.subarray(index)])).toEqual([
        { text: `* 1 FETCH (BODY[] {${body.length}} UID 7)`, literals: [body] },
        { text: 'A1 OK già', literals: [] },
      ]);
    }
  });

  it('returns any literal byte for byte at any chunk size', () => {
    const property = fc.property(fc.uint8Array(), fc.integer({ min: 1, max: 9 }), (body, size) => {
      const header = Buffer.from(`* 1 FETCH (BODY[] {${body.length}}\r\n`);
      const stream = Buffer.concat([header, body, Buffer.from(')\r\n')]);
      const chunks = Array.from({ length: Math.ceil(stream.length / size) }, (_, index) =>
        stream.subarray(index * size, (index + 1) * size),
      );

      expect(parseChunks(chunks)[0]?.literals).toEqual([Buffer.from(body).toString('latin1')]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('does not read a literal after status text that ends in braces', () => {
    const responses = parseChunks([Buffer.from('* OK quota {5}\r\nA1 NO try {2}\r\n')]);

    expect(responses.map(({ text }) => text)).toEqual(['* OK quota {5}', 'A1 NO try {2}']);
  });

  it('rejects a literal larger than the limit before allocating it', () => {
    expect(() => parseChunks([Buffer.from('* 1 FETCH (BODY[] {99999999999}\r\n')])).toThrow(
      'exceeds MAX_RESPONSE_SIZE',
    );
  });
});
