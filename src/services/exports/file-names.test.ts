import fc from 'fast-check';

import { createPathAllocator, toSafeFileName } from './file-names';

describe('toSafeFileName', () => {
  it.each([
    ['IT00990000010_00001.xml.p7m', 'IT00990000010_00001.xml.p7m'],
    ['Caffè  [2026] 100%.PDF', 'Caffè  [2026] 100%.PDF'],
    ['2026/418: "bozza"?.pdf', '2026-418- -bozza--.pdf'],
    ['../../archive.db', '-..-archive.db'],
    ['..', 'file'],
    ['.xml', 'file.xml'],
    ['NUL.txt', '_NUL.txt'],
    ['riga\r\nnuova. ', 'riga  nuova'],
    ['fattura\u202Efdp.exe', 'fattura fdp.exe'],
  ])('turns %j into %j', (fileName, expectedName) => {
    expect(toSafeFileName(fileName)).toBe(expectedName);
  });

  it('keeps both extensions of a long signed file', () => {
    expect(toSafeFileName(`${'è'.repeat(300)}.xml.p7m`)).toBe(`${'è'.repeat(60)}.xml.p7m`);
  });

  it('returns one encodable path segment of at most 255 bytes for any text', () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    const unit = fc.oneof(codeUnit, fc.constantFrom('.', ' ', '/', '\\', '\0', '😀', '.p7m'));
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (fileName) => {
        const safeName = toSafeFileName(fileName);
        expect(safeName).not.toMatch(/^$|^[. ]|[. ]$|[<>:"/\\|?*\0]/);
        expect(Buffer.byteLength(decodeURI(encodeURI(safeName)))).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});

describe('createPathAllocator', () => {
  it('numbers paths that differ only in case, before the extensions', () => {
    expect(['a.xml.p7m', 'A.XML.P7M', 'a.xml.p7m'].map(createPathAllocator())).toEqual([
      'a.xml.p7m',
      'A (2).XML.P7M',
      'a (3).xml.p7m',
    ]);
  });

  it('never returns a path twice when a name already has a number', () => {
    const paths = ['a (2).xml', 'a.xml', 'a.xml', 'a (3).xml'].map(createPathAllocator());

    expect(new Set(paths).size).toBe(4);
  });
});
