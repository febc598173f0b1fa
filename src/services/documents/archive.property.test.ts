import fc from 'fast-check';

import { countOriginalFiles } from '../../../test/support/archive-contents';
import {
  buildFileTree,
  containsFile,
  createFileTreeArbitrary,
  INVOICE_HASHES,
} from '../../../test/support/file-trees';
import { createTestServices, importFile } from '../../../test/support/test-services';
import { flattenResult } from '../import/import-results';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 30, endOnFailure: true };

const scenario = fc.record({
  trees: fc.array(createFileTreeArbitrary(3), { minLength: 3, maxLength: 5 }),
  steps: fc.array(
    fc.tuple(fc.constantFrom('import', 'import', 'import', 'delete', 'adopt'), fc.nat(99)),
    { minLength: 4, maxLength: 12 },
  ),
});

async function readArchive({ database }) {
  return {
    documents: await database.getAll(
      `SELECT documents.id, format, hash, is_listed AS isListed, parent_id AS parentId,
         envelope_id AS envelopeId, signature_status AS signatureStatus
       FROM documents JOIN originals ON originals.id = original_id ORDER BY documents.id`,
    ),
    edges: await database.getAll(
      `SELECT container_id AS containerId, document_id AS documentId FROM document_links
       UNION ALL SELECT parent_id, id FROM documents WHERE parent_id IS NOT NULL ORDER BY 1, 2`,
    ),
  };
}

async function runImport(services, tree) {
  const { fileName, content, hashes } = await buildFileTree(tree);

  const result = await importFile(services, fileName, content);
  const archive = await readArchive(services);
  const repeatedResult = await importFile(services, fileName, content);

  expect(flattenResult(result).filter(({ status }) => status === 'failed')).toEqual([]);
  expect(archive.documents.map(({ hash }) => hash)).toEqual(
    expect.arrayContaining(hashes.filter((hash) => INVOICE_HASHES.includes(hash))),
  );
  expect(repeatedResult.status).toBe('duplicate');
  expect(await readArchive(services)).toEqual(archive);
}

async function runDeletion(services, { id, isListed }) {
  const countListed = async () =>
    (await readArchive(services)).documents.filter(
      (document) => document.isListed && document.format !== 'envelope',
    ).length;
  const listedCount = await countListed();
  const { dependentCount } = await services.documentService.previewDeletion([id]);

  await services.documentService.deleteDocuments([id]);

  expect(listedCount - (await countListed())).toBeLessThanOrEqual(dependentCount + isListed);
}

async function runStep(services, trees, [action, choice]) {
  const pickItem = (items) => items[choice % items.length];
  const { documents } = await readArchive(services);
  const copies = documents.filter(({ format }) => format === 'invoice-copy');
  if (action === 'adopt' && copies.length > 0) {
    await services.invoiceCopyService.adoptCopy(pickItem(copies).id);
  } else if (action === 'delete' && documents.length > 0) {
    await runDeletion(services, pickItem(documents));
  } else {
    await runImport(services, pickItem(trees));
  }
}

async function assertInvariants(services) {
  const { documents, edges } = await readArchive(services);
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  const isContained = (containerId, documentId) =>
    containsFile(documentsById.get(containerId).hash, documentsById.get(documentId).hash);
  const hasWrongBadge = ({ id, format, envelopeId, signatureStatus }) =>
    format !== 'envelope' &&
    (envelopeId === null
      ? signatureStatus !== 'none'
      : !isContained(envelopeId, id) ||
        signatureStatus !== documentsById.get(envelopeId).signatureStatus);
  const isUnreachable = ({ id, format, isListed }) =>
    ['zip', 'envelope'].includes(format) &&
    !isListed &&
    !edges.some(({ containerId }) => containerId === id);

  expect({
    originalCount: countOriginalFiles(services),
    wrongEdges: edges.filter(
      ({ containerId, documentId }) => !isContained(containerId, documentId),
    ),
    wrongBadges: documents.filter(hasWrongBadge),
    unreachableContainers: documents.filter(isUnreachable),
  }).toEqual({
    originalCount: new Set(documents.map(({ hash }) => hash)).size,
    wrongEdges: [],
    wrongBadges: [],
    unreachableContainers: [],
  });
}

/** Only an SdI message that still waits for its invoice outlasts every row, with its containers. */
async function assertDeletable(services) {
  const listedIds = (await readArchive(services)).documents
    .filter(({ isListed }) => isListed)
    .map(({ id }) => id);

  await services.documentService.deleteDocuments(listedIds);

  await assertInvariants(services);
  const { documents } = await readArchive(services);
  expect(
    documents.filter(({ format }) => !['sdi-message', 'zip', 'envelope'].includes(format)),
  ).toEqual([]);
}

it('keeps the archive consistent through any imports, deletions and adoptions', async () => {
  const property = fc.asyncProperty(scenario, async ({ trees, steps }) => {
    const services = await createTestServices();
    for (const step of steps) {
      await runStep(services, trees, step);
      await assertInvariants(services);
    }
    await assertDeletable(services);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
}, 120_000);
