import type { SqlExecutor } from '@/database/database';

import type { DocumentSort, SearchWord } from './search.types';
import { joinConditions, selectRows, sql, type SqlFragment } from './sql-fragment';

const TRIGRAM_LENGTH = 3;

/** Above this count, testing rows in sort order fills a page sooner than sorting every match. */
const MAX_RARE_MATCH_COUNT = 500;

export interface TextConditions {
  conditions: SqlFragment[];
  /** True when rows are best read by the ids that a condition lists, and not in sort order. */
  hasIdList: boolean;
}

const countCharacters = ({ text }: SearchWord) => Array.from(text).length;
const hasTrigram = (word: SearchWord) => countCharacters(word) >= TRIGRAM_LENGTH;
const toFtsPhrase = ({ text }: SearchWord) => `"${text.replaceAll('"', '""')}"`;

function selectByTrigrams(words: readonly SearchWord[]) {
  return sql`SELECT rowid AS id FROM search_index
             WHERE search_index MATCH ${words.map(toFtsPhrase).join(' ')}`;
}

function selectByWord(word: SearchWord) {
  const byText = hasTrigram(word)
    ? selectByTrigrams([word])
    : sql`SELECT document_id AS id FROM search_texts WHERE instr(text, ${word.text})`;
  if (word.amountCents === null) return byText;
  return sql`${byText} UNION ALL SELECT id FROM documents
             WHERE is_listed AND total_cents IN (${word.amountCents}, -${word.amountCents})`;
}

/** Chooses the words that select the candidate ids. Each candidate is then tested for the rest. */
function planSearch(words: readonly SearchWord[]) {
  const phrases = words.filter((word) => hasTrigram(word) && word.amountCents === null);
  const longestWord = words.reduce((a, b) => (countCharacters(b) > countCharacters(a) ? b : a));
  const leadingWords = phrases.length > 0 ? phrases : [longestWord];
  return {
    candidateIds: phrases.length > 0 ? selectByTrigrams(phrases) : selectByWord(longestWord),
    rowConditions: buildRowConditions(words.filter((word) => !leadingWords.includes(word))),
  };
}

function buildRowConditions(words: readonly SearchWord[]): SqlFragment[] {
  if (words.length === 0) return [];
  const tests = words.map(({ text, amountCents }) =>
    amountCents === null
      ? sql`instr(text, ${text})`
      : sql`instr(text, ${text}) OR abs(total_cents) = ${amountCents}`,
  );
  return [
    sql`SELECT ${joinConditions(tests, 'AND')} FROM search_texts
        WHERE search_texts.document_id = documents.id`,
  ];
}

/** For a statement that reads every match. */
export function buildTextConditions(words: readonly SearchWord[]): TextConditions {
  if (words.length === 0) return { conditions: [], hasIdList: false };
  const { candidateIds, rowConditions } = planSearch(words);
  return {
    conditions: [sql`documents.id IN (${candidateIds})`, ...rowConditions],
    hasIdList: true,
  };
}

/** For a statement that stops after one page, whose cost then does not grow with the matches. */
export async function buildPageTextConditions(
  executor: SqlExecutor,
  words: readonly SearchWord[],
  sort: DocumentSort,
): Promise<TextConditions> {
  if (words.length === 0) return buildTextConditions(words);
  const { candidateIds, rowConditions } = planSearch(words);
  const [{ ids, idCount } = { ids: '[]', idCount: 0 }] = await selectRows<{
    ids: string;
    idCount: number;
  }>(
    executor,
    sql`SELECT json_group_array(id) AS ids, count(*) AS idCount
        FROM (${candidateIds} LIMIT ${MAX_RARE_MATCH_COUNT + 1})`,
  );
  if (idCount > MAX_RARE_MATCH_COUNT) {
    // The matches of a name are adjacent in name order and can lie behind most other rows, which
    // are skipped faster by id than by reading their text.
    const isSkippedById = sort.field === 'counterparty' && words.some(hasTrigram);
    const conditions = isSkippedById
      ? buildTextConditions(words).conditions
      : buildRowConditions(words);
    return { conditions, hasIdList: false };
  }
  return {
    conditions: [sql`documents.id IN (SELECT value FROM json_each(${ids}))`, ...rowConditions],
    hasIdList: true,
  };
}
