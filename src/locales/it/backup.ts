import type { backupText as english } from '../en/backup';

export const backupText: typeof english = {};
