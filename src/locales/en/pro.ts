export const proText = {};
