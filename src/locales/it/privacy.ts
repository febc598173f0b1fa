import type { privacyText as english } from '../en/privacy';

export const privacyText: typeof english = {};
