import { toPromise } from '@/lib/to-promise';
import type { Sqlite, SqlValue } from '@/platform/sqlite';

import type { MemoryDisk } from './memory-disk';
import { emulateSqlCipher } from './sqlcipher-emulation';
import { openWasmDatabase } from './wasm-database';

const READ_PATTERN = /^\s*(SELECT|WITH)\b/i;
const WRITE_PATTERN = /^\s*(INSERT|UPDATE|REPLACE)\b/i;

export interface BrowserSqlite extends Sqlite {
  isFailingReads: boolean;
}

export function createBrowserSqlite(disk: MemoryDisk): BrowserSqlite {
  function throwSimulatedFailure(sql: string) {
    if (sqlite.isFailingReads && READ_PATTERN.test(sql)) {
      throw new Error('SQLITE_IOERR: disk I/O error');
    }
    if (disk.isFull && WRITE_PATTERN.test(sql)) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  }

  const sqlite: BrowserSqlite = {
    isFailingReads: false,
    toAttachPath: (uri) => uri,
    async open(uri) {
      const database = await openWasmDatabase();
      const { query, close } = emulateSqlCipher(database, disk, uri);

      const getAll = <Row>(sql: string, parameters: readonly SqlValue[]) =>
        toPromise(() => {
          throwSimulatedFailure(sql);
          return query<Row>(sql, parameters);
        });

      return {
        getAll,
        async execute(sql) {
          await getAll(sql, []);
        },
        async run(sql, parameters) {
          await getAll(sql, parameters);
          return database.getRunResult();
        },
        close: () => toPromise(close),
      };
    },
  };
  return sqlite;
}
