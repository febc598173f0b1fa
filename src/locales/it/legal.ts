import type { legalText as english } from '../en/legal';

export const legalText: typeof english = {};
