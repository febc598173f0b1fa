import type { signatureText as english } from '../en/signature';

export const signatureText: typeof english = {};
