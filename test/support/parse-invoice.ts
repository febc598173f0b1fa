import type { ParsedInvoice } from '@/parsers/fatturapa/fatturapa.types';
import { parseInvoices } from '@/parsers/fatturapa/parse-invoices';
import { parseXml, type XmlDocument } from '@/parsers/xml/parse-xml';

import { buildInvoiceXml, type InvoiceOptions } from '../builders/invoice';

/** Produces a file that the builder's options cannot describe. */
export type SourceEdit = [pattern: string | RegExp, replacement: string];

export function parseBuiltXml(options?: InvoiceOptions, ...edits: SourceEdit[]): XmlDocument {
  const source = edits.reduce((text, [pattern, replacement]) => {
    const editedText = text.replace(pattern, replacement);
    if (editedText === text) throw new Error(`pattern ${String(pattern)} changes nothing`);
    return editedText;
  }, buildInvoiceXml(options));
  return parseXml(new TextEncoder().encode(source));
}

export function parseBuiltInvoice(options?: InvoiceOptions, ...edits: SourceEdit[]): ParsedInvoice {
  const [invoice] = parseInvoices(parseBuiltXml(options, ...edits));
  if (!invoice) throw new Error('parseInvoices returned no invoice');
  return invoice;
}

/** Replaces the text of the first element called `name`. */
export function setElementText(name: string, text: string): SourceEdit {
  return [new RegExp(`<${name}>[^<]*`), `<${name}>${text}`];
}

export function removeElements(name: string): SourceEdit {
  return [new RegExp(`<${name}>[^]*?</${name}>`, 'g'), ''];
}
