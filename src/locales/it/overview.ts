import type { overviewText as english } from '../en/overview';

export const overviewText: typeof english = {};
