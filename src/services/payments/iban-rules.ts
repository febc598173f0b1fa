import { isValidIBAN } from 'ibantools';

import { isPresent, removeDuplicates } from '@/lib/arrays';
import type { PaymentTerm } from '@/parsers/fatturapa/fatturapa.types';
import { getPaymentHandling } from '@/parsers/fatturapa/payment-methods';

import type { IbanUsage } from './iban.repository';

export type IbanWarning =
  | { type: 'iban-invalid'; iban: string }
  | { type: 'iban-changed'; iban: string; previous: IbanUsage };

/** Null for RiBa and direct debit, whose IBAN can be the payer's own. */
export function getPayeeIban({ method, iban }: PaymentTerm): string | null {
  const handling = getPaymentHandling(method);
  return handling === 'direct-debit' || handling === 'bank-collection' ? null : iban;
}

function listIbans(payments: readonly PaymentTerm[]): string[] {
  return removeDuplicates(payments.map(({ iban }) => iban).filter(isPresent));
}

export function findInvalidIbans(payments: readonly PaymentTerm[]): IbanWarning[] {
  return listIbans(payments)
    .filter((iban) => !isValidIBAN(iban))
    .map((iban) => ({ type: 'iban-invalid', iban }));
}

export function findChangedIbans(
  payments: readonly PaymentTerm[],
  earlierIbans: readonly IbanUsage[],
): IbanWarning[] {
  const [previous] = earlierIbans;
  if (!previous) return [];
  const knownIbans = new Set(earlierIbans.map(({ iban }) => iban));
  const transfers = payments.filter(({ method }) => getPaymentHandling(method) === 'transfer');
  return listIbans(transfers)
    .filter((iban) => !knownIbans.has(iban))
    .map((iban) => ({ type: 'iban-changed', iban, previous }));
}
