import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { Bytes } from '@/lib/bytes';
import type { RunResult, SqlValue } from '@/platform/sqlite';

declare global {
  /** Set by public/index.html, because Metro cannot bundle this module. */
  var sqliteModule: Promise<{ default: () => Promise<Sqlite3Static> }>;
}

export interface WasmDatabase {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  getRunResult(): RunResult;
  serialize(schema: string): Bytes;
  /** Replaces the whole content of `schema`. */
  deserialize(schema: string, content: Uint8Array): void;
  close(): void;
}

let sqliteLoad: Promise<Sqlite3Static> | undefined;

export async function openWasmDatabase(): Promise<WasmDatabase> {
  sqliteLoad ??= sqliteModule.then((module) => module.default());
  const { capi, oo1, wasm } = await sqliteLoad;
  const database = new oo1.DB(':memory:');

  return {
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database
        .exec(sql, {
          bind: parameters.length > 0 ? [...parameters] : undefined,
          rowMode: 'object',
          returnValue: 'resultRows',
        })
        .map((row) => ({ ...row }) as Row),
    getRunResult: () => ({
      changedRowCount: database.changes(),
      lastInsertId: Number(capi.sqlite3_last_insert_rowid(database)),
    }),
    serialize: (schema) => new Uint8Array(capi.sqlite3_js_db_export(database, schema)),
    deserialize(schema, content) {
      if (content.length === 0) return;
      const pointer = wasm.allocFromTypedArray(content);
      const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
      const { length } = content;
      database.checkRc(capi.sqlite3_deserialize(database, schema, pointer, length, length, flags));
    },
    close: () => database.close(),
  };
}
