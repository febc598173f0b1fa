import type { SdiMessage } from '@/parsers/sdi/sdi.types';

/**
 * Drops the extensions and the ` (1)` that a browser adds to a repeated download. The sequence
 * after the last underscore keeps its case, because `0000a` and `0000A` are different files.
 */
export function toNameKey(fileName: string): string {
  return fileName
    .replace(/(\.(xml|p7m|zip)| ?\(\d+\))+$/i, '')
    .replace(/^.*_/, (transmitter) => transmitter.toUpperCase());
}

/**
 * The tax portal prefixes colliding invoice names, and only the metadata file's own name repeats
 * that prefix, so the own name takes precedence over the name stated inside.
 */
export function getMessageNameKey(message: SdiMessage, messageFileName: string): string | null {
  const portalInvoiceName = /^(.+)_metadato\.xml$/i.exec(messageFileName)?.[1];
  const invoiceFileName = portalInvoiceName ?? message.invoiceFileName;
  return invoiceFileName === null ? null : toNameKey(invoiceFileName);
}
