import type { Party } from './fatturapa.types';

const CREDIT_NOTE_TYPES = new Set(['TD04', 'TD08']);
const SELF_INVOICE_TYPES = new Set([
  'TD16',
  'TD17',
  'TD18',
  'TD19',
  'TD20',
  'TD21',
  'TD22',
  'TD23',
  'TD27',
  'TD28',
  'TD29',
]);
/** A sale of fixed assets, or an internal transfer when both parties are the same. */
const ASSET_TRANSFER_TYPE = 'TD26';

export function isCreditNoteType(documentType: string): boolean {
  return CREDIT_NOTE_TYPES.has(documentType);
}

function isSameParty(first: Party, second: Party): boolean {
  // The members of a VAT group share a VAT ID and differ by tax code.
  if (first.taxCode && second.taxCode) return first.taxCode === second.taxCode;
  return first.vatId !== null && first.vatId === second.vatId;
}

/** True when the document creates no debt to the supplier that it names. */
export function isSelfInvoice(documentType: string, supplier: Party, customer: Party): boolean {
  return (
    SELF_INVOICE_TYPES.has(documentType) ||
    (documentType === ASSET_TRANSFER_TYPE && isSameParty(supplier, customer))
  );
}
