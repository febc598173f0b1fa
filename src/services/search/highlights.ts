import { normalizeText } from '@/lib/normalize-text';

import type { DocumentSummary } from '../documents/document.types';
import type { DocumentHighlights, SearchWord, TextRange } from './search.types';

/** How much text precedes the first match of an excerpt, so that the match fits a narrow row. */
const EXCERPT_LEAD_LENGTH = 16;
const EXCERPT_LENGTH = 120;

/** The characters whose normalised form can have another length. */
const IRREGULAR_CHARACTER = /[^ -&(-\-/-_a-~]/gu;

/** Returns a function that maps an offset in `normalizeText(text)` to its offset in `text`. */
function createOffsetMapper(text: string) {
  const irregularCharacters = Array.from(text.matchAll(IRREGULAR_CHARACTER), (match) => ({
    index: match.index,
    removedLength: match[0].length - normalizeText(match[0]).length,
  }));
  return (normalizedOffset: number) =>
    irregularCharacters.reduce(
      (offset, { index, removedLength }) =>
        index <= offset ? Math.max(index, offset + removedLength) : offset,
      normalizedOffset,
    );
}

/** Returns where `words` occur in `text`, in the order of the text. */
export function findMatchRanges(text: string, words: readonly SearchWord[]): TextRange[] {
  const normalizedText = normalizeText(text);
  const ranges: TextRange[] = [];
  for (const { text: word } of words) {
    let start = normalizedText.indexOf(word);
    for (; start >= 0; start = normalizedText.indexOf(word, start + word.length)) {
      ranges.push({ start, end: start + word.length });
    }
  }
  if (ranges.length === 0) return ranges;
  const mapOffset = createOffsetMapper(text);
  return ranges
    .map(({ start, end }) => ({ start: mapOffset(start), end: mapOffset(end) }))
    .sort((a, b) => a.start - b.start);
}

function buildExcerpt(line: string, words: readonly SearchWord[], missingWords: SearchWord[]) {
  const matchStart = findMatchRanges(line, missingWords)[0]?.start ?? 0;
  const leadStart = matchStart - EXCERPT_LEAD_LENGTH;
  const wordStart = line.lastIndexOf(' ', leadStart) + 1;
  const start = leadStart - wordStart > EXCERPT_LEAD_LENGTH ? leadStart : wordStart;
  const text = (start > 0 ? '…' : '') + line.slice(start, start + EXCERPT_LENGTH);
  return { text, ranges: findMatchRanges(text, words) };
}

function listWordsIn(text: string, words: readonly SearchWord[]) {
  const normalizedText = normalizeText(text);
  return words.filter((word) => normalizedText.includes(word.text));
}

/** `lines` are the document's lines that contain one of `words`. */
export function buildHighlights(
  { title, subtitle, totalCents }: DocumentSummary,
  words: readonly SearchWord[],
  lines: readonly string[],
): DocumentHighlights {
  const totalWords = words.filter(
    ({ amountCents }) => totalCents !== null && amountCents === Math.abs(totalCents),
  );
  const visibleWords = [...totalWords, ...listWordsIn(`${title} ${subtitle}`, words)];
  const missingWords = words.filter((word) => !visibleWords.includes(word));
  const [bestLine] = lines
    .map((line) => ({ line, wordCount: listWordsIn(line, missingWords).length }))
    .sort((a, b) => b.wordCount - a.wordCount);
  return {
    title: findMatchRanges(title, words),
    subtitle: findMatchRanges(subtitle, words),
    isTotalMatched: totalWords.length > 0,
    excerpt: bestLine?.wordCount ? buildExcerpt(bestLine.line, words, missingWords) : null,
  };
}
