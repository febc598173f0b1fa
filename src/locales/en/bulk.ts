export const bulkText = {};
