export const codesText = {};
