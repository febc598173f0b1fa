export const lockText = {};
