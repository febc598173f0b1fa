import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Services } from '@/services/create-services';

export async function countRows({ database }: Services, table: string) {
  const row = await database.getFirst(`SELECT count(*) AS rowCount FROM ${table}`);
  return row.rowCount;
}

/** The file names of the rows that Documents shows, in stored order. */
export async function listListedFileNames({ database }: Services) {
  const rows = await database.getAll('SELECT file_name FROM documents WHERE is_listed ORDER BY id');
  return rows.map((row) => row.file_name);
}

export function listFilesRecursively(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function countOriginalFiles({ rootDirectory }: { rootDirectory: string }) {
  return listFilesRecursively(rootDirectory).filter(
    (filePath) => path.basename(path.dirname(filePath)) === 'originals',
  ).length;
}
