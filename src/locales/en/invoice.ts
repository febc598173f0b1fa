export const invoiceText = {};
