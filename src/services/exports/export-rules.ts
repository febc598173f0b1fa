import type { DocumentSummary } from '../documents/document.types';

/** True for the documents that the app lays out as a PDF of its own. */
export function hasPdfCopy({ format }: DocumentSummary): boolean {
  return format === 'invoice' || format === 'email';
}
