import type { codesText as english } from '../en/codes';

export const codesText: typeof english = {};
