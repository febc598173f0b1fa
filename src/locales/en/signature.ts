export const signatureText = {};
