import { normalizeVatId } from '../contacts/party-key';

export type VatIdProblem = 'format' | 'check-digit';

const ITALIAN_VAT_ID = /^IT(?!0+$)\d{11}$/;
// FatturaPA allows 28 characters after the country. A personal tax code starts with six letters.
const FOREIGN_VAT_ID = /^(?!IT|[A-Z]{6})[A-Z]{2}(?=.*\d)[A-Z\d]{2,28}$/;

/** The Luhn algorithm: every second digit is doubled, and the digit sum ends in zero. */
function hasValidCheckDigit(digits: string): boolean {
  const terms = Array.from(digits, (digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2));
  return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
}

/** Returns null for a valid ID. Only an Italian one has its check digit verified. */
export function findVatIdProblem(input: string): VatIdProblem | null {
  const vatId = normalizeVatId(input);
  if (FOREIGN_VAT_ID.test(vatId)) return null;
  if (!ITALIAN_VAT_ID.test(vatId)) return 'format';
  return hasValidCheckDigit(vatId.slice('IT'.length)) ? null : 'check-digit';
}
