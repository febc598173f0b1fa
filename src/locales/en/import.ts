export const importText = {};
