import type { SqlExecutor } from '@/database/database';

/** Reads and writes one JSON value in the encrypted `settings` table. */
export function defineSetting<Value>(key: string, defaultValue: Value) {
  return {
    async read(executor: SqlExecutor): Promise<Value> {
      const row = await executor.getFirst<{ value: string }>(
        'SELECT value FROM settings WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.value) as Value) : defaultValue;
    },

    async write(executor: SqlExecutor, value: Value): Promise<void> {
      await executor.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
