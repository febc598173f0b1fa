import { createTestInstall } from '../../test/support/test-services';
import { applyMigrations } from './migrate';
import { openDatabase, openEncryptedDatabase } from './open-database';

const KEY = 'ab'.repeat(32);
const CREATE_TABLE = 'CREATE TABLE notes (text TEXT)';

async function prepareLocation() {
  const { sqlite, files } = createTestInstall().platform;
  await files.persistent.createDirectory('');
  return { sqlite, uri: files.persistent.getUri('test.db') };
}

async function openEmptyDatabase() {
  const { sqlite, uri } = await prepareLocation();
  return openEncryptedDatabase(sqlite, uri, KEY);
}

describe('opening', () => {
  it('refuses a SQLite without SQLCipher', async () => {
    const connection = { execute: async () => {}, getAll: async () => [], close: async () => {} };

    const opening = openDatabase({ open: async () => connection }, 'plain.db', KEY);

    await expect(opening).rejects.toMatchObject({ code: 'encryption-inactive' });
  });

  it('refuses a wrong key', async () => {
    const { sqlite, uri } = await prepareLocation();
    await (await openDatabase(sqlite, uri, KEY)).close();

    const opening = openDatabase(sqlite, uri, 'cd'.repeat(32));

    await expect(opening).rejects.toMatchObject({ code: 'database-unreadable' });
  });
});

describe('migrations', () => {
  it('applies only the migrations that are missing', async () => {
    const database = await openEmptyDatabase();
    await applyMigrations(database, [CREATE_TABLE]);

    await applyMigrations(database, [CREATE_TABLE, "INSERT INTO notes VALUES ('second')"]);

    expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'second' }]);
  });

  it('keeps the previous version when a migration fails', async () => {
    const database = await openEmptyDatabase();

    await applyMigrations(database, [CREATE_TABLE, 'DROP TABLE notes; INVALID']).catch(() => {});

    expect(
      await database.getFirst('SELECT user_version, name FROM pragma_user_version, sqlite_master'),
    ).toEqual({
      user_version: 1,
      name: 'notes',
    });
  });

  it('refuses a database from a newer version', async () => {
    const database = await openEmptyDatabase();
    await applyMigrations(database, [CREATE_TABLE]);

    await expect(applyMigrations(database, [])).rejects.toMatchObject({ code: 'database-too-new' });
  });
});

describe('transactions', () => {
  it('does not roll back a concurrent write with a failed transaction', async () => {
    const database = await openEmptyDatabase();
    await database.execute(CREATE_TABLE);

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.run("INSERT INTO notes VALUES ('rolled back')");
        throw new Error('transaction fails');
      }),
      database.run("INSERT INTO notes VALUES ('kept')"),
    ]);

    expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
  });

  it('notifies subscribers once for each commit', async () => {
    const database = await openEmptyDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.runTransaction(async (transaction) => {
      await transaction.execute(CREATE_TABLE);
      await transaction.run("INSERT INTO notes VALUES ('text')");
    });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
