const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

export const VARIANTS = {
  'light-en-390': { colorScheme: 'light', language: 'en', viewport: PHONE },
  'dark-it-390': { colorScheme: 'dark', language: 'it', viewport: PHONE },
  'light-it-320': { colorScheme: 'light', language: 'it', viewport: SMALL_PHONE },
  'large-text-it-390': { colorScheme: 'light', language: 'it', viewport: PHONE, textScale: 2 },
} as const;
