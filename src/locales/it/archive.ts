import type { archiveText as english } from '../en/archive';

export const archiveText: typeof english = {};
