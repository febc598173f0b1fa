import type { SqlExecutor } from '@/database/database';
import { JSON_LIST } from '@/database/sql';
import type { SqlValue } from '@/platform/sqlite';

/** Part of a statement together with the values that it binds. */
export interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

/** Inlines each interpolated fragment and binds each other value, so no value becomes SQL. */
export function sql(
  strings: TemplateStringsArray,
  ...values: (SqlFragment | string | number)[]
): SqlFragment {
  const fragments = values.map((value) =>
    typeof value === 'object' ? value : { text: '?', parameters: [value] },
  );
  return {
    text: strings.map((string, index) => string + (fragments[index]?.text ?? '')).join(''),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

/** `text` is never user input. */
export function toRawSql(text: string): SqlFragment {
  return { text, parameters: [] };
}

/** Follows `IN`. */
export function toSqlList(values: readonly (string | number)[]): SqlFragment {
  return { text: JSON_LIST, parameters: [JSON.stringify(values)] };
}

/** `conditions` is not empty. */
export function joinConditions(conditions: readonly SqlFragment[], operator: 'AND' | 'OR') {
  return {
    text: `(${conditions.map(({ text }) => `(${text})`).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function selectRows<Row>(executor: SqlExecutor, { text, parameters }: SqlFragment) {
  return executor.getAll<Row>(text, parameters);
}
