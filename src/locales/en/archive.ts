export const archiveText = {};
