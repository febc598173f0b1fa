import { SHA256 } from 'crypto-es';

import { concatBytes, decodeHex, startsWithBytes } from '@/lib/bytes';
import type { SqlValue } from '@/platform/sqlite';

import type { MemoryDisk } from './memory-disk';
import type { WasmDatabase } from './wasm-database';

const KEY_PATTERN = /^\s*PRAGMA key\s*=\s*("[^"]*"|'(?:[^']|'')*')\s*;?/i;
const CIPHER_VERSION_PATTERN = /^\s*PRAGMA cipher_version/i;
const CONNECTION_PRAGMA_PATTERN = /^\s*PRAGMA (cipher_|foreign_keys)/i;
const ATTACH_PATTERN = /^\s*ATTACH (?:DATABASE )?\? AS (\w+) KEY \?/i;
const DETACH_PATTERN = /^\s*DETACH (?:DATABASE )?(\w+)/i;
const EXPORT_PATTERN = /^\s*SELECT sqlcipher_export\('(\w+)'(?:,\s*'(\w+)')?\)/i;

function unquote(literal: string) {
  const quote = literal.charAt(0);
  return literal.slice(1, -1).replaceAll(quote + quote, quote);
}

/**
 * Gives plain SQLite the SQLCipher statements that the app uses. Nothing is encrypted: a file is
 * the hash of its key followed by the database, which is enough to reject a wrong key.
 */
export function emulateSqlCipher(database: WasmDatabase, disk: MemoryDisk, mainUri: string) {
  const unmountBySchema = new Map<string, () => void>();
  let mainKey = '';

  function readDatabaseFile(uri: string, keyHash: Uint8Array) {
    const file = disk.files.get(uri)?.() ?? new Uint8Array();
    if (file.length > 0 && !startsWithBytes(file, [...keyHash])) {
      const error = new Error('SQLITE_NOTADB: file is not a database');
      throw Object.assign(error, { code: 'SQLITE_NOTADB' });
    }
    return file.subarray(keyHash.length);
  }

  function mountFile(schema: string, uri: string, key: string) {
    const keyHash = decodeHex(SHA256(key).toString());
    const content = readDatabaseFile(uri, keyHash);
    if (schema !== 'main') database.query(`ATTACH ':memory:' AS ${schema}`);
    database.deserialize(schema, content);

    const readContent = () => concatBytes([keyHash, database.serialize(schema)]);
    disk.files.set(uri, readContent);
    unmountBySchema.set(schema, () => {
      // A file that was removed or replaced while it was open stays that way.
      if (disk.files.get(uri) !== readContent) return;
      const finalContent = readContent();
      disk.files.set(uri, () => finalContent);
    });
  }

  function exportSchema(target: string, source: string) {
    if (disk.isFull) throw new Error('SQLITE_FULL: database or disk is full');
    const [row] = database.query<{ user_version: number }>(`PRAGMA ${target}.user_version`);
    database.deserialize(target, database.serialize(source));
    // sqlcipher_export does not copy user_version.
    database.query(`PRAGMA ${target}.user_version = ${row?.user_version ?? 0}`);
  }

  function query<Row>(sql: string, parameters: readonly SqlValue[]): Row[] {
    const [keyStatement, keyLiteral] = KEY_PATTERN.exec(sql) ?? [];
    if (keyStatement && keyLiteral) {
      mainKey = unquote(keyLiteral);
      const remainingSql = sql.slice(keyStatement.length).trim();
      return remainingSql ? query(remainingSql, parameters) : [];
    }
    if (CIPHER_VERSION_PATTERN.test(sql)) {
      return database.query("SELECT 'emulated' AS cipher_version");
    }
    if (CONNECTION_PRAGMA_PATTERN.test(sql)) return database.query(sql);

    // As in SQLCipher, the first statement that reads the file checks the key.
    if (!unmountBySchema.has('main')) mountFile('main', mainUri, mainKey);

    const [, attachedSchema] = ATTACH_PATTERN.exec(sql) ?? [];
    if (attachedSchema) {
      mountFile(attachedSchema, String(parameters[0]), String(parameters[1]));
      return [];
    }
    const [, target, source = 'main'] = EXPORT_PATTERN.exec(sql) ?? [];
    if (target) {
      exportSchema(target, source);
      return [];
    }
    const [, detachedSchema] = DETACH_PATTERN.exec(sql) ?? [];
    if (detachedSchema) {
      unmountBySchema.get(detachedSchema)?.();
      unmountBySchema.delete(detachedSchema);
    }
    return database.query(sql, parameters);
  }

  function close() {
    for (const unmountFile of unmountBySchema.values()) unmountFile();
    database.close();
  }

  return { query, close };
}
