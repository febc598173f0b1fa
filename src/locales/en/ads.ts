export const adsText = {};
