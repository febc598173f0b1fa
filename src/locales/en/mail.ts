export const mailText = {};
