import type { SqlExecutor } from '@/database/database';
import type { SignatureReport } from '@/parsers/cades/cades.types';
import { getWorstStatus } from '@/parsers/cades/signature-status';

import { updateEnvelope } from '../documents/document.repository';
import type { SignatureStatus } from '../documents/document.types';
import { listMatchingEnvelopeIds, listOwnSignatureLayers } from './signature.repository';

export function getSignatureStatus(layers: readonly SignatureReport[]): SignatureStatus {
  return layers.length === 0 ? 'none' : getWorstStatus(layers.map(({ status }) => status));
}

function isBetter(layers: readonly SignatureReport[], otherLayers: readonly SignatureReport[]) {
  return getSignatureStatus([...layers, ...otherLayers]) !== getSignatureStatus(layers);
}

/**
 * Gives the document the best of the stored envelopes whose content is byte-identical to its file.
 * A damaged second envelope therefore never degrades a valid signature.
 */
export async function assignBestEnvelope(transaction: SqlExecutor, documentId: number) {
  let best: { envelopeId: number; layers: SignatureReport[] } | null = null;
  for (const envelopeId of await listMatchingEnvelopeIds(transaction, documentId)) {
    const layers = await listOwnSignatureLayers(transaction, envelopeId);
    if (!best || isBetter(layers, best.layers)) best = { envelopeId, layers };
  }
  const ownLayers = await listOwnSignatureLayers(transaction, documentId);
  const status = getSignatureStatus([...(best?.layers ?? []), ...ownLayers]);
  await updateEnvelope(transaction, documentId, best?.envelopeId ?? null, status);
}
