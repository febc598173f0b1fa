import type { ImportResult } from '@/services/import/import.types';
import { listCategories, type FileProgress, type ImportCategory } from '@/store/import-progress';

export type ImportFilter = 'all' | Exclude<ImportCategory, 'imported'>;

export interface ResultRow {
  type: 'result';
  /** The indexes that lead to the result, such as `3/12/0`. */
  key: string;
  result: ImportResult;
  depth: number;
  /** Null when the row cannot expand. */
  isExpanded: boolean | null;
  /** The names of the containers, outermost first, when their rows are not shown. */
  containerNames: readonly string[];
}

export type ImportRow = ResultRow | { type: 'pending'; key: string; file: FileProgress };

const NO_NAMES: readonly string[] = [];

function listTreeRows(
  result: ImportResult,
  key: string,
  depth: number,
  expandedKeys: ReadonlySet<string>,
): ResultRow[] {
  const isExpanded = result.entries.length > 0 ? expandedKeys.has(key) : null;
  const row: ResultRow = {
    type: 'result',
    key,
    result,
    depth,
    isExpanded,
    containerNames: NO_NAMES,
  };
  if (!isExpanded) return [row];
  return [row].concat(
    result.entries.flatMap((entry, index) =>
      listTreeRows(entry, `${key}/${index}`, depth + 1, expandedKeys),
    ),
  );
}

function listMatchingRows(
  result: ImportResult,
  key: string,
  containerNames: readonly string[],
  category: ImportCategory,
): ResultRow[] {
  const innerNames = [...containerNames, result.fileName];
  const entryRows = result.entries.flatMap((entry, index) =>
    listMatchingRows(entry, `${key}/${index}`, innerNames, category),
  );
  if (!listCategories(result).includes(category)) return entryRows;
  return [
    { type: 'result', key, result, depth: 0, isExpanded: null, containerNames },
    ...entryRows,
  ];
}

/** Flattens the results for a virtualised list: a tree for `all`, else the matches at any depth. */
export function buildImportRows(
  files: readonly FileProgress[],
  filter: ImportFilter,
  expandedKeys: ReadonlySet<string>,
): ImportRow[] {
  return files.flatMap((file, index): ImportRow[] => {
    const key = String(index);
    if (!file.result) return [{ type: 'pending', key, file }];
    return filter === 'all'
      ? listTreeRows(file.result, key, 0, expandedKeys)
      : listMatchingRows(file.result, key, NO_NAMES, filter);
  });
}
