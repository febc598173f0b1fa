import './install-text-decoder';

describe('global TextDecoder', () => {
  it.each([
    [undefined, [0xc3, 0xa0], 'à'],
    ['UTF-8', [0xe2, 0x82, 0xac], '€'],
    ['ISO-8859-1', [0xe0], 'à'],
    ['windows-1252', [0x80], '€'],
    ['iso-8859-15', [0xa4], '€'],
    ['utf-16le', [0xff, 0xfe, 0xe0, 0x00], 'à'],
    ['utf-16be', [0x00, 0xe0], 'à'],
  ])('decodes the label %s', (label, bytes, expected) => {
    expect(new TextDecoder(label).decode(Uint8Array.from(bytes))).toBe(expected);
  });

  it('rejects invalid UTF-8 in fatal mode', () => {
    expect(() => new TextDecoder('utf-8', { fatal: true }).decode(Uint8Array.of(0xe0))).toThrow();
  });

  it('rejects an unknown label', () => {
    expect(() => new TextDecoder('ebcdic')).toThrow('ebcdic');
  });
});
