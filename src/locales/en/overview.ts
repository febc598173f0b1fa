export const overviewText = {};
