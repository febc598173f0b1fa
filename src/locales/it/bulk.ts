import type { bulkText as english } from '../en/bulk';

export const bulkText: typeof english = {};
