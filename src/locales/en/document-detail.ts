export const documentDetailText = {};
