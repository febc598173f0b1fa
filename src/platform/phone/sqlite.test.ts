import { openDatabaseAsync } from 'expo-sqlite';

import { MAX_CACHED_BLOB_SIZE, MAX_CACHED_STATEMENT_COUNT, phoneSqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const INSERT_SQL = 'INSERT INTO notes VALUES (?)';

/** Keeps SQLite's rules: a statement is busy until read, and a failure repeats in finalize. */
function createNativeDatabase() {
  const openStatements = new Set<{ sql: string; isBusy: boolean }>();
  return {
    openStatements,
    prepareAsync: jest.fn(async (sql: string) => {
      const state = { sql, isBusy: false };
      let hasFailed = false;
      openStatements.add(state);
      return {
        async executeAsync([value]: unknown[]) {
          hasFailed = value === 'duplicate';
          if (hasFailed) throw new Error('UNIQUE constraint failed');
          state.isBusy = true;
          const getAllAsync = async () => {
            state.isBusy = false;
            return [{ value }];
          };
          return { changes: 1, lastInsertRowId: 7, getAllAsync };
        },
        async finalizeAsync() {
          openStatements.delete(state);
          if (hasFailed) throw new Error('finalize failed');
        },
      };
    }),
    async closeAsync() {
      if (openStatements.size > 0) throw new Error('unable to close due to unfinalized statements');
    },
  };
}

async function openConnection(uri = 'file:///data/archive.db') {
  const database = createNativeDatabase();
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  const connection = await phoneSqlite.open(uri);
  const listOpenSql = () => [...database.openStatements].map(({ sql }) => sql);
  return { connection, database, listOpenSql };
}

describe('opening', () => {
  it('passes the directory as an encoded URI', async () => {
    await openConnection('file:///My%20Files/archive.db');

    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'archive.db',
      expect.anything(),
      'file:///My%20Files/',
    );
  });

  it("opens its own connection and leaves FTS5's statements to SQLite", async () => {
    await openConnection();

    expect(jest.mocked(openDatabaseAsync).mock.lastCall?.[1]).toEqual({
      useNewConnection: true,
      finalizeUnusedStatementsBeforeClosing: false,
    });
  });

  it('decodes a URI into the path for ATTACH', () => {
    expect(phoneSqlite.toAttachPath('file:///My%20Files/100%25.db')).toBe('/My Files/100%.db');
  });
});

describe('statements', () => {
  it('reports the changed row count and the inserted id', async () => {
    const { connection } = await openConnection();

    expect(await connection.run(INSERT_SQL, ['a'])).toEqual({
      changedRowCount: 1,
      lastInsertId: 7,
    });
  });

  it('binds the new parameters when it reuses a statement', async () => {
    const { connection } = await openConnection();
    await connection.getAll('SELECT ?', ['first']);

    expect(await connection.getAll('SELECT ?', ['second'])).toEqual([{ value: 'second' }]);
  });

  it('prepares repeated SQL once', async () => {
    const { connection, database } = await openConnection();

    await connection.run(INSERT_SQL, ['a']);
    await connection.run(INSERT_SQL, ['b']);

    expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  });

  it('leaves no statement busy after running one that returns a row', async () => {
    const { connection, database } = await openConnection();

    await connection.run("SELECT sqlcipher_export('backup')", []);

    expect([...database.openStatements].filter(({ isBusy }) => isBusy)).toEqual([]);
  });

  it('evicts the least recently used statement', async () => {
    const { connection, listOpenSql } = await openConnection();
    for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1) {
      await connection.getAll(`SELECT ${index}`, []);
    }

    await connection.getAll('SELECT 0', []);
    await connection.run(INSERT_SQL, ['a']);

    expect(listOpenSql()).toHaveLength(MAX_CACHED_STATEMENT_COUNT);
    expect(listOpenSql()).not.toContain('SELECT 1');
  });

  it.each([
    ['a passphrase', 'ATTACH ? AS backup KEY ?', ['/backup.db', 'secret']],
    ['a large blob', INSERT_SQL, [new Uint8Array(MAX_CACHED_BLOB_SIZE + 1)]],
  ])('keeps no statement that holds %s', async (_, sql, parameters) => {
    const { connection, listOpenSql } = await openConnection();

    await connection.run(sql, parameters);

    expect(listOpenSql()).toEqual([]);
  });

  it('rejects with the error of the failed step', async () => {
    const { connection } = await openConnection();

    await expect(connection.run(INSERT_SQL, ['duplicate'])).rejects.toThrow('UNIQUE');
  });

  it('closes after cached and failed statements', async () => {
    const { connection } = await openConnection();
    await connection.getAll('SELECT ?', ['a']);
    await connection.run(INSERT_SQL, ['duplicate']).catch(() => undefined);

    await expect(connection.close()).resolves.toBeUndefined();
  });
});
