export const backupText = {};
