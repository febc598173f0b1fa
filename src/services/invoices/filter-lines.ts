import { normalizeText } from '@/lib/normalize-text';
import type { InvoiceLine } from '@/parsers/fatturapa/fatturapa.types';

import { parsePlainWords } from '../search/search-words';

/** Returns the lines whose description contains every word of `searchText`, in any order. */
export function filterLines(lines: InvoiceLine[], searchText: string): InvoiceLine[] {
  const words = parsePlainWords(searchText);
  if (words.length === 0) return lines;
  return lines.filter((line) => {
    const description = normalizeText(line.description);
    return words.every((word) => description.includes(word));
  });
}
