import { fileURLToPath } from 'node:url';

import { Database } from '@signalapp/sqlcipher';

import type { Sqlite, SqlValue } from '@/platform/sqlite';

import { toPromise } from '@/lib/to-promise';

type BoundValues = Parameters<ReturnType<Database['prepare']>['run']>[0];

export interface NodeSqlite extends Sqlite {
  /** Runs before every statement, so that a test can make one fail. */
  beforeStatement: ((sql: string) => void) | null;
}

/** A real SQLCipher for tests and scripts. */
export function createNodeSqlite(): NodeSqlite {
  const sqlite: NodeSqlite = {
    beforeStatement: null,
    toAttachPath: (uri) => fileURLToPath(uri),
    open: (uri) =>
      toPromise(() => {
        const database = new Database(fileURLToPath(uri), { cacheStatements: true });
        // This build turns foreign keys on by default, and the phone's does not.
        database.exec('PRAGMA foreign_keys = OFF');

        const runStatement = <Result>(sql: string, run: () => Result) =>
          toPromise(() => {
            sqlite.beforeStatement?.(sql);
            return run();
          });
        const bind = (parameters: readonly SqlValue[]) =>
          (parameters.length > 0 ? parameters : undefined) as BoundValues;

        return {
          execute: (sql) => runStatement(sql, () => database.exec(sql)),
          run: (sql, parameters) =>
            runStatement(sql, () => {
              const { changes, lastInsertRowid } = database.prepare(sql).run(bind(parameters));
              return { changedRowCount: changes, lastInsertId: lastInsertRowid };
            }),
          getAll: <Row>(sql: string, parameters: readonly SqlValue[]) =>
            runStatement(sql, () => database.prepare(sql).all(bind(parameters)) as Row[]),
          close: () => toPromise(() => database.close()),
        };
      }),
  };
  return sqlite;
}
