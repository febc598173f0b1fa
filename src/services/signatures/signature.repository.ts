import type { SqlExecutor } from '@/database/database';
import { selectIds } from '@/database/sql';
import type { SignatureReport } from '@/parsers/cades/cades.types';

export async function saveSignatureLayers(
  executor: SqlExecutor,
  documentId: number,
  layers: readonly SignatureReport[],
  contentHash: string | null = null,
): Promise<void> {
  await executor.run(
    'INSERT OR REPLACE INTO signatures (document_id, content_hash, layers) VALUES (?, ?, ?)',
    [documentId, contentHash, JSON.stringify(layers)],
  );
}

/** Returns the layers of an envelope, or the XAdES layer of an XML file. */
export async function listOwnSignatureLayers(executor: SqlExecutor, documentId: number) {
  const row = await executor.getFirst<{ layers: string }>(
    'SELECT layers FROM signatures WHERE document_id = ?',
    [documentId],
  );
  return row ? (JSON.parse(row.layers) as SignatureReport[]) : [];
}

/** Returns the layers of the document's envelope, then its own. */
export async function listSignatureLayers(executor: SqlExecutor, documentId: number) {
  const rows = await executor.getAll<{ layers: string }>(
    `SELECT layers FROM documents JOIN signatures ON document_id IN (envelope_id, id)
     WHERE id = ? ORDER BY document_id = id`,
    [documentId],
  );
  return rows.flatMap(({ layers }) => JSON.parse(layers) as SignatureReport[]);
}

/** Returns the envelopes whose content is byte-identical to the document's file, oldest first. */
export function listMatchingEnvelopeIds(executor: SqlExecutor, documentId: number) {
  return selectIds(
    executor,
    `SELECT document_id AS id FROM signatures
     WHERE content_hash = (
       SELECT hash FROM documents JOIN originals ON originals.id = original_id WHERE documents.id = ?)
     ORDER BY document_id`,
    [documentId],
  );
}
