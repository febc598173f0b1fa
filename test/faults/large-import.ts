import { buildEmail } from '../builders/email';
import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes } from '../builders/invoice';
import { buildPortalMetadataBytes } from '../builders/sdi';
import { buildZip } from '../builders/zip';
import { countOriginalFiles, countRows } from '../support/archive-contents';

const INVOICE_COUNT = 30;

/** A ZIP of plain, signed and emailed invoices, each with its metadata file. */
export async function buildMixedZip() {
  const entries = {};
  for (let index = 0; index < INVOICE_COUNT; index += 1) {
    const invoice = buildInvoiceBytes({ number: `${index}` });
    const attachments = [{ fileName: `${index}.xml`, content: invoice }];
    const forms = [invoice, await buildEnvelope(invoice), buildEmail({ attachments })];
    entries[`${index}.xml`] = forms[index % forms.length];
    entries[`${index}.xml_metaDato.xml`] = buildPortalMetadataBytes({ sdiId: `${index}` });
  }
  return buildZip(entries);
}

/** What the archive holds after one uninterrupted import of `buildMixedZip`. */
export const COMPLETE_COUNTS = {
  invoices: 30,
  deadlines: 30,
  documents: 81,
  originals: 81,
  files: 81,
};

export async function countArchive(services, rootDirectory) {
  const counts = { files: countOriginalFiles({ rootDirectory }) };
  for (const table of ['invoices', 'deadlines', 'documents', 'originals']) {
    counts[table] = await countRows(services, table);
  }
  return counts;
}

/** Returns the ids of the documents whose original cannot be read and decrypted. */
export async function listIdsWithoutOriginal({ database, documentService }) {
  const failedIds = [];
  for (const { id } of await database.getAll('SELECT id FROM documents')) {
    await documentService.readOriginal(id).catch(() => failedIds.push(id));
  }
  return failedIds;
}
