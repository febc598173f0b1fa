import { removeDuplicates } from '@/lib/arrays';

export type FieldValue = string | number | boolean | null;

export interface Difference {
  /** Property names and array indexes from the root to the field. */
  path: (string | number)[];
  currentValue: FieldValue;
  copyValue: FieldValue;
}

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compares two JSON values field by field. A field that one of them lacks is null there. */
export function findDifferences(
  current: unknown,
  copy: unknown,
  path: Difference['path'] = [],
): Difference[] {
  if (!isContainer(current) && !isContainer(copy)) {
    const currentValue = (current ?? null) as FieldValue;
    const copyValue = (copy ?? null) as FieldValue;
    return currentValue === copyValue ? [] : [{ path, currentValue, copyValue }];
  }
  // Skipping equal subtrees natively keeps a comparison of 5,000 lines short.
  if (JSON.stringify(current) === JSON.stringify(copy)) return [];

  const currentFields = isContainer(current) ? current : {};
  const copyFields = isContainer(copy) ? copy : {};
  const isArray = Array.isArray(current ?? copy);
  return removeDuplicates([...Object.keys(currentFields), ...Object.keys(copyFields)]).flatMap(
    (key) =>
      findDifferences(currentFields[key], copyFields[key], [...path, isArray ? Number(key) : key]),
  );
}
