import type { tagsText as english } from '../en/tags';

export const tagsText: typeof english = {};
