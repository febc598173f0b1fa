import { removeDuplicates } from '@/lib/arrays';
import { parseAmountInput } from '@/lib/money';
import { normalizeText } from '@/lib/normalize-text';

import type { SearchWord } from './search.types';

/** Bounds the size of the statement that a pasted text produces. */
export const MAX_SEARCH_LENGTH = 200;

export function parseSearchWords(text: string): SearchWord[] {
  // FTS5 reads a NUL as the end of its query.
  const typedWords = text.slice(0, MAX_SEARCH_LENGTH).split(/[\s\0]+/);
  return removeDuplicates(typedWords)
    .map((typedWord) => {
      const cents = parseAmountInput(typedWord);
      return {
        text: normalizeText(typedWord),
        amountCents: cents === null ? null : Math.abs(cents),
      };
    })
    .filter((word) => word.text !== '');
}

/** For a search that knows no amounts. */
export function parsePlainWords(text: string): string[] {
  return parseSearchWords(text).map((word) => word.text);
}
