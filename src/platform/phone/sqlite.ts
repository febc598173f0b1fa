import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Sqlite, SqliteConnection, SqlValue } from '../sqlite';

export const MAX_CACHED_STATEMENT_COUNT = 64;
export const MAX_CACHED_BLOB_SIZE = 64 * 1024;

const DATA_STATEMENT_PATTERN = /^\s*(select|insert|update|delete|with)\b/i;

/** A cached statement keeps its last parameters, which must not be a passphrase or a whole file. */
function isCacheable(sql: string, parameters: readonly SqlValue[]): boolean {
  return (
    DATA_STATEMENT_PATTERN.test(sql) &&
    !parameters.some((value) => value instanceof Uint8Array && value.length > MAX_CACHED_BLOB_SIZE)
  );
}

/**
 * A cached write costs one native call, where `runAsync` costs three. `sqlite3_close` refuses
 * while a statement is open, so every statement is either in the cache or finalized.
 */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  // A Map iterates in insertion order, so the first entry is the least recently used.
  const cachedStatements = new Map<string, SQLiteStatement>();

  async function trimCache(maxStatementCount: number) {
    for (const [sql, statement] of cachedStatements) {
      if (cachedStatements.size <= maxStatementCount) return;
      cachedStatements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function executeStatement(sql: string, parameters: readonly SqlValue[]) {
    const statement = cachedStatements.get(sql) ?? (await database.prepareAsync(sql));
    cachedStatements.delete(sql);
    const outcome = await stepToEnd(statement, parameters);
    if (isCacheable(sql, parameters)) {
      cachedStatements.set(sql, statement);
      await trimCache(MAX_CACHED_STATEMENT_COUNT);
    } else {
      await statement.finalizeAsync();
    }
    return outcome;
  }

  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      const { changedRowCount, lastInsertId } = await executeStatement(sql, parameters);
      return { changedRowCount, lastInsertId };
    },
    async getAll<Row>(sql: string, parameters: readonly SqlValue[]) {
      const { rows } = await executeStatement(sql, parameters);
      return rows as Row[];
    },
    async close() {
      await trimCache(0);
      await database.closeAsync();
    },
  };
}

/** An unread row would block COMMIT and DETACH. With no rows, reading makes no native call. */
async function stepToEnd(statement: SQLiteStatement, parameters: readonly SqlValue[]) {
  try {
    const result = await statement.executeAsync([...parameters]);
    const rows = await result.getAllAsync();
    return { rows, changedRowCount: result.changes, lastInsertId: result.lastInsertRowId };
  } catch (error) {
    // sqlite3_finalize frees the statement and then repeats the error of the failed step.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
}

export const phoneSqlite: Sqlite = {
  async open(uri) {
    // Both native modules parse the joined path as a URI and decode it, so it stays encoded here.
    const nameIndex = uri.lastIndexOf('/') + 1;
    const database = await openDatabaseAsync(
      uri.slice(nameIndex),
      {
        // A shared connection would mix two callers' keys and transactions.
        useNewConnection: true,
        // The default also finalizes FTS5's own statements, which crashes in sqlite3_close.
        finalizeUnusedStatementsBeforeClosing: false,
      },
      uri.slice(0, nameIndex),
    );
    return createConnection(database);
  },
  toAttachPath: (uri) => decodeURIComponent(uri.replace(/^file:\/\//, '')),
};
