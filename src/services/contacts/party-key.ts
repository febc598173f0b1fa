import { normalizeText } from '@/lib/normalize-text';
import type { Party } from '@/parsers/fatturapa/fatturapa.types';

// Issuers write such an ID for any foreign party that has none, so it identifies nobody.
const PLACEHOLDER_ID = /^([A-Z]{2})*(0+|9+)$/;

/** Returns what identifies a party: its VAT ID, else its tax code, else its name. */
export function getPartyKey(party: Pick<Party, 'name' | 'vatId' | 'taxCode'>): string {
  const identifier = [party.vatId, party.taxCode].find((id) => id && !PLACEHOLDER_ID.test(id));
  return identifier ?? normalizeText(party.name);
}

/** Upper case and without spaces; an ID of digits alone is Italian and gets its `IT` prefix. */
export function normalizeVatId(input: string): string {
  const vatId = input.replace(/\s/g, '').toUpperCase();
  return /^\d+$/.test(vatId) ? `IT${vatId}` : vatId;
}

/**
 * SQL that is true unless `column` and the bound tax code are both stated and differ. Members of a
 * VAT group share a key and differ only by tax code.
 */
export const matchTaxCode = (column: string) => `coalesce(${column} = ?, 1)`;
