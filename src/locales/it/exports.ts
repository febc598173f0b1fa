import type { exportsText as english } from '../en/exports';

export const exportsText: typeof english = {};
