import type { mailText as english } from '../en/mail';

export const mailText: typeof english = {};
