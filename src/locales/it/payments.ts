import type { paymentsText as english } from '../en/payments';

export const paymentsText: typeof english = {};
