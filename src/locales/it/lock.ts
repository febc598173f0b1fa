import type { lockText as english } from '../en/lock';

export const lockText: typeof english = {};
