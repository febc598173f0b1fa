import type { documentDetailText as english } from '../en/document-detail';

export const documentDetailText: typeof english = {};
