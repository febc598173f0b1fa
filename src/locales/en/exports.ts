export const exportsText = {};
