import type { importText as english } from '../en/import';

export const importText: typeof english = {};
