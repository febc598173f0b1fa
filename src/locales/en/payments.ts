export const paymentsText = {};
