import { getPaymentHandling } from './payment-methods';

describe('getPaymentHandling', () => {
  it.each([
    ['MP05', 'transfer'],
    ['MP12', 'bank-collection'],
    ['MP09', 'direct-debit'],
    ['MP21', 'direct-debit'],
    ['MP01', 'other'],
    [null, 'other'],
  ])('treats %s as %s', (method, expected) => {
    expect(getPaymentHandling(method)).toBe(expected);
  });
});
