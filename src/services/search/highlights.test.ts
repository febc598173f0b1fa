import { findMatchRanges } from './highlights';
import { parseSearchWords } from './search-words';

describe('findMatchRanges', () => {
  it.each([
    ['Aurora S.r.l. Verona', 'srl', ['S.r.l.']],
    ['Caffè dell’Università', 'universita caffe', ['Caffè', 'Università']],
    ['Caffe\u0300 nero', 'caffe nero', ['Caffe\u0300', 'nero']],
    ['A.B.C. ... stampa', 'tam', ['tam']],
    ['🧾 İzmir 🧾', 'izmir 🧾', ['🧾', 'İzmir', '🧾']],
    ['한국 stampa', 'stampa 국', ['국', 'stampa']],
    ['cata catalogo', 'CATA', ['cata', 'cata']],
    ['Stampa', 'catalogo', []],
  ])('in %s marks the original characters of %s', (text, searchText, expected) => {
    const ranges = findMatchRanges(text, parseSearchWords(searchText));

    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});
