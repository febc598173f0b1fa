import type { adsText as english } from '../en/ads';

export const adsText: typeof english = {};
