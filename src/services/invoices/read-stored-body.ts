import { parseInvoices } from '@/parsers/fatturapa/parse-invoices';
import { parseXml } from '@/parsers/xml/parse-xml';

import { requireDocument } from '../documents/document.repository';
import type { ServiceContext } from '../service-context';
import type { InvoiceBody } from './invoice.types';

export async function readStoredXml(
  { database, originalService }: ServiceContext,
  documentId: number,
) {
  const { storageName } = await requireDocument(database, documentId);
  return parseXml(await originalService.readOriginal(storageName));
}

/** Parses the original again, so that a comparison never depends on the version that stored it. */
export async function readStoredBody(
  context: ServiceContext,
  documentId: number,
  bodyIndex: number,
): Promise<InvoiceBody> {
  const xml = await readStoredXml(context, documentId);
  const invoice = parseInvoices(xml)[bodyIndex];
  if (!invoice) throw new Error(`documentId ${documentId} has no bodyIndex ${bodyIndex}`);
  return { invoice, bodyIndex, hasUnreadableCharacters: xml.hasUnreadableCharacters };
}
