export const privacyText = {};
