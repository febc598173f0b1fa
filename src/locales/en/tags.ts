export const tagsText = {};
