export type SqlValue = string | number | null | Uint8Array;

export interface RunResult {
  changedRowCount: number;
  lastInsertId: number;
}

/** One connection. Callers never overlap calls; `database/` queues them. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<RunResult>;
  getAll<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens or creates the database at `uri`, a `FileStorage` URI, without setting a key. */
  open(uri: string): Promise<SqliteConnection>;
  /** Returns the file name that `ATTACH` needs for a `FileStorage` URI. */
  toAttachPath(uri: string): string;
}
