import { isSEPACountry, isValidBIC, isValidIBAN } from 'ibantools';

import { DEFAULT_CURRENCY, toDecimalString } from '@/lib/money';
import { truncateToBytes } from '@/lib/text';

import type { TransferDetails } from './transfer';

// The limits and the line order are those of EPC069-12, version 002.
const MAX_AMOUNT_CENTS = 99_999_999_999;
const MAX_NAME_BYTES = 70;
const MAX_PAYLOAD_BYTES = 331;
const UTF_8_CHARACTER_SET = '1';

/** A line break in a value would shift the IBAN and the amount to lines of the file's choosing. */
const toSingleLine = (text: string) => text.replace(/[\s\u0085]+/g, ' ').trim();

/** Returns the text of the transfer's SEPA QR code, or null when the standard cannot carry it. */
export function buildEpcPayload(transfer: TransferDetails): string | null {
  const { iban, bic, amountCents, currency } = transfer;
  const name = truncateToBytes(toSingleLine(transfer.beneficiary), MAX_NAME_BYTES);
  if (currency !== DEFAULT_CURRENCY || amountCents < 1 || amountCents > MAX_AMOUNT_CENTS) {
    return null;
  }
  if (!name || !iban || !isValidIBAN(iban) || !isSEPACountry(iban.slice(0, 2))) return null;

  const purposeCode = '';
  const structuredReference = '';
  const lines = [
    'BCD',
    '002',
    UTF_8_CHARACTER_SET,
    'SCT',
    bic && isValidBIC(bic) ? bic : '',
    name,
    iban,
    currency + toDecimalString(amountCents),
    purposeCode,
    structuredReference,
    toSingleLine(transfer.reference),
  ];
  return truncateToBytes(lines.join('\n'), MAX_PAYLOAD_BYTES);
}
