import { splitTextIntoBlocks } from './split-text';

describe('splitTextIntoBlocks', () => {
  it('keeps a short text in one block', () => {
    expect(splitTextIntoBlocks('Buongiorno,\n\nin allegato')).toEqual([
      'Buongiorno,\n\nin allegato',
    ]);
  });

  it('splits many lines at line ends and loses none', () => {
    const text = Array.from({ length: 50 }, (_, index) => `Line ${index}`).join('\n');

    const blocks = splitTextIntoBlocks(text);

    expect(blocks).toHaveLength(3);
    expect(blocks.join('\n')).toBe(text);
  });

  it('splits one long line between words', () => {
    const text = 'fattura '.repeat(1000).trim();

    const blocks = splitTextIntoBlocks(text);

    expect(blocks).toHaveLength(4);
    expect(blocks.join(' ')).toBe(text);
  });

  it('never splits a surrogate pair in text without spaces', () => {
    const blocks = splitTextIntoBlocks(`a${'😀'.repeat(1500)}`);

    expect(blocks).toEqual([`a${'😀'.repeat(999)}`, '😀'.repeat(501)]);
  });
});
