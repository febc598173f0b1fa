import type { proText as english } from '../en/pro';

export const proText: typeof english = {};
