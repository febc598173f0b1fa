import type { SqlExecutor } from '@/database/database';
import { toIsoDate } from '@/lib/dates';

import { insertDocument } from '../documents/document.repository';
import type { DocumentSource } from '../documents/document.types';
import { indexDocument } from '../search/search-index.repository';
import { getSignatureStatus } from '../signatures/assign-envelope';
import { saveSignatureLayers } from '../signatures/signature.repository';
import { commitContainer, identifyFile } from './commit-documents';
import type { Container, HashedFile, ImportBatch } from './import-batch';
import { createResult } from './import-results';
import type { ImportResult } from './import.types';
import { describeContainer, openContainer } from './open-container';
import type { EnvelopeContent, FileContent } from './read-content';

const ENVELOPE_EXTENSIONS = /(\.(p7m|pk7|p7s)( ?\(\d+\))?)+$/i;

const EXTENSION_BY_CONTENT_TYPE: Partial<Record<FileContent['type'], string>> = {
  invoices: '.xml',
  'sdi-message': '.xml',
  email: '.eml',
  zip: '.zip',
  pdf: '.pdf',
};

function getSignedFileName(envelopeName: string, content: FileContent): string {
  const name = envelopeName.replace(ENVELOPE_EXTENSIONS, '');
  const extension = EXTENSION_BY_CONTENT_TYPE[content.type] ?? '';
  return name.toLowerCase().endsWith(extension) ? name : name + extension;
}

/** An invoice or an SdI message stands for its envelope; any other envelope is a row of its own. */
function isListed({ signed }: EnvelopeContent): boolean {
  return signed?.content.type !== 'invoices' && signed?.content.type !== 'sdi-message';
}

async function insertEnvelope(
  transaction: SqlExecutor,
  source: DocumentSource,
  envelope: EnvelopeContent,
  contentHash: string | null,
): Promise<number> {
  const signers = envelope.layers.flatMap((layer) => layer.signers);
  const signerNames = signers.flatMap(({ certificate }) => certificate?.commonName ?? []);
  const documentId = await insertDocument(transaction, {
    ...source,
    format: 'envelope',
    isListed: isListed(envelope),
    signatureStatus: getSignatureStatus(envelope.layers),
    title: source.fileName,
    subtitle: signerNames.join(', '),
    date: toIsoDate(new Date(signers[0]?.signingTime ?? source.importedAt)),
  });
  await saveSignatureLayers(transaction, documentId, envelope.layers, contentHash);
  if (isListed(envelope))
    await indexDocument(transaction, documentId, [source.fileName, ...signerNames]);
  return documentId;
}

export async function importEnvelope(
  batch: ImportBatch,
  file: HashedFile,
  envelope: EnvelopeContent,
  parent: Container | null,
): Promise<ImportResult> {
  const { signed } = envelope;
  const signedFile =
    signed &&
    (await identifyFile(batch, getSignedFileName(file.name, signed.content), signed.bytes));
  const opened = await openContainer(batch, {
    format: 'envelope',
    file,
    parent,
    signatureStatus: getSignatureStatus(envelope.layers),
    insert: (transaction, source) =>
      insertEnvelope(transaction, source, envelope, signedFile?.hash ?? null),
  });
  const { container } = opened;

  const inner = signedFile && (await batch.importContent(signedFile, signed.content, container));
  const envelopeId = await commitContainer(batch, container);

  const own = describeContainer(opened);
  const details = {
    fileName: file.name,
    envelopeId,
    signatureStatus: container.signatureStatus,
    storedDocumentIds: [...own.storedDocumentIds, ...(inner?.storedDocumentIds ?? [])],
  };
  if (inner && !isListed(envelope)) return { ...inner, ...details };

  const isImported = opened.existingSince === null || inner?.status === 'imported';
  const status = inner?.status === 'stopped' ? 'stopped' : isImported ? 'imported' : 'duplicate';
  return createResult(file.name, status, {
    ...own,
    ...details,
    reason: inner?.reason ?? null,
    entries: inner?.entries ?? [],
  });
}
