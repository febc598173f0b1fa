export const legalText = {};
