export const settingsText = {};
