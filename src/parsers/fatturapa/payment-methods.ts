export type PaymentHandling = 'transfer' | 'direct-debit' | 'bank-collection' | 'other';

const DIRECT_DEBIT_METHODS = new Set([
  'MP09',
  'MP10',
  'MP11',
  'MP16',
  'MP17',
  'MP19',
  'MP20',
  'MP21',
]);

/** With a direct debit or a bank collection (RiBa), the stated IBAN can be the payer's own. */
export function getPaymentHandling(method: string | null): PaymentHandling {
  if (method === 'MP05') return 'transfer';
  if (method === 'MP12') return 'bank-collection';
  return method !== null && DIRECT_DEBIT_METHODS.has(method) ? 'direct-debit' : 'other';
}
