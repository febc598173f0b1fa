import { createTaskQueue } from '@/lib/task-queue';
import type { RunResult, SqliteConnection, SqlValue } from '@/platform/sqlite';

/** What repositories take: the database itself, or one of its transactions. */
export interface SqlExecutor {
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<RunResult>;
  getAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
}

export interface Database extends SqlExecutor {
  /** `work` must use the executor it is given; a call on the database would wait for it forever. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Holds the queue without a transaction, which `ATTACH` and `DETACH` require. */
  runExclusive<Result>(work: (connection: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed write. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

function createExecutor(connection: SqliteConnection): SqlExecutor {
  return {
    execute: (sql) => connection.execute(sql),
    run: (sql, parameters = []) => connection.run(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAll(sql, parameters),
    async getFirst<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const [row] = await connection.getAll<Row>(sql, parameters);
      return row ?? null;
    },
  };
}

/** Puts one queue in front of `connection`, so that no query joins another caller's transaction. */
export function createDatabase(connection: SqliteConnection): Database {
  const executor = createExecutor(connection);
  const enqueue = createTaskQueue();
  const listeners = new Set<() => void>();

  async function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = await enqueue(write);
    listeners.forEach((listener) => listener());
    return result;
  }

  async function runInTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>) {
    await executor.execute('BEGIN IMMEDIATE');
    try {
      const result = await work(executor);
      await executor.execute('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and ROLLBACK would mask the cause.
      await executor.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (sql) => enqueueWrite(() => executor.execute(sql)),
    run: (sql, parameters) => enqueueWrite(() => executor.run(sql, parameters)),
    getAll: (sql, parameters) => enqueue(() => executor.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueue(() => executor.getFirst(sql, parameters)),
    runTransaction: (work) => enqueueWrite(() => runInTransaction(work)),
    runExclusive: (work) => enqueue(() => work(executor)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
