import type { documentsText as english } from '../en/documents';

export const documentsText: typeof english = {};
