export const mailSchema = '';
