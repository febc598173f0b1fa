import type { invoiceText as english } from '../en/invoice';

export const invoiceText: typeof english = {};
