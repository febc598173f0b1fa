import type { Database } from './database';
import { DatabaseError } from './database-error';
import { initialSchema } from './migrations/001/initial-schema';

/** Append only: a released migration never changes. Migration n sets `user_version` to n. */
const MIGRATIONS: readonly string[] = [initialSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function applyMigrations(database: Database, migrations = MIGRATIONS): Promise<void> {
  const row = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new DatabaseError(
      'database-too-new',
      `user_version ${storedVersion} exceeds SCHEMA_VERSION ${migrations.length}`,
    );
  }

  for (const [offset, sql] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.execute(sql);
      await transaction.execute(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
