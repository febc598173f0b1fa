import type { settingsText as english } from '../en/settings';

export const settingsText: typeof english = {};
