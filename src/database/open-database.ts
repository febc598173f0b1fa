import type { Sqlite } from '@/platform/sqlite';

import { createDatabase, type Database } from './database';
import { DatabaseError } from './database-error';
import { applyMigrations } from './migrate';

async function applyKey(database: Database, keyHex: string): Promise<void> {
  if (!/^[0-9a-f]{64}$/.test(keyHex)) throw new Error('keyHex is not 64 hexadecimal digits');
  // PRAGMA takes no bound parameter.
  await database.execute(`PRAGMA key = "x'${keyHex}'"`);

  // Plain SQLite accepts PRAGMA key and writes plaintext.
  if (!(await database.getFirst('PRAGMA cipher_version'))) {
    throw new DatabaseError('encryption-inactive', 'PRAGMA cipher_version returned no row');
  }

  try {
    await database.getFirst('SELECT count(*) FROM sqlite_master');
  } catch (cause) {
    throw new DatabaseError('database-unreadable', 'sqlite_master cannot be read', { cause });
  }
}

/** Opens or creates an encrypted database without touching its schema. */
export async function openEncryptedDatabase(sqlite: Sqlite, uri: string, keyHex: string) {
  const database = createDatabase(await sqlite.open(uri));
  try {
    await applyKey(database, keyHex);
    // SQLCipher does not encrypt temporary files, so sorting stays in memory.
    await database.execute(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = NORMAL;
      PRAGMA foreign_keys = ON;
      PRAGMA temp_store = MEMORY;
      PRAGMA cache_size = -16000;
    `);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens or creates an encrypted database and migrates it to the current schema. */
export async function openDatabase(sqlite: Sqlite, uri: string, keyHex: string): Promise<Database> {
  const database = await openEncryptedDatabase(sqlite, uri, keyHex);
  try {
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
