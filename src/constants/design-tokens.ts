// tailwind.config.js loads this file under Node, so it imports nothing.

const sharedColors = {
  textInverse: '#F4F4F0',
  textInverseSecondary: '#A3ABB4',
  accent: '#2F7D52',
  onAccent: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  background: '#F3F3F0',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EAE6',
  surfaceInverse: '#0C1116',
  border: '#E1E2DE',
  borderStrong: '#C3C6C4',
  text: '#0C1116',
  textSecondary: '#596068',
  primary: '#0C1116',
  onPrimary: '#F4F4F0',
  success: '#22633F',
  successContainer: '#E1EFE6',
  warning: '#7A4C08',
  warningContainer: '#F8ECD5',
  danger: '#A52F2B',
  dangerContainer: '#FAE4E2',
  info: '#39526E',
  infoContainer: '#E3EAF2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#090C10',
  surface: '#141920',
  surfaceMuted: '#1F252E',
  surfaceInverse: '#1B232E',
  border: '#252C35',
  borderStrong: '#444D59',
  text: '#F4F4F0',
  textSecondary: '#9CA4AE',
  primary: '#F4F4F0',
  onPrimary: '#0C1116',
  success: '#93CDAA',
  successContainer: '#15291F',
  warning: '#E8B865',
  warningContainer: '#2F2411',
  danger: '#F29B95',
  dangerContainer: '#351A19',
  info: '#A9C0DB',
  infoContainer: '#1A2634',
};

/** For content on surfaceInverse, which is dark in both appearances. */
export const inverseColors: Colors = {
  ...darkColors,
  surfaceMuted: '#343D48',
  border: '#303945',
  textSecondary: sharedColors.textInverseSecondary,
};

/** From the top right corner to the bottom left one. `neutral` ends on surfaceInverse. */
export const gradients = {
  neutralStart: '#26323F',
  success: ['#1E4632', '#09140F'],
  warning: ['#4D3611', '#171005'],
  danger: ['#562321', '#190A09'],
} as const;

export const backdropColor = 'rgba(0, 0, 0, 0.55)';

/** A scanner needs dark modules on a light ground in both appearances. */
export const qrCodeColors = { foreground: lightColors.text, background: lightColors.surface };

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 8px 18px rgba(0, 0, 0, 0.22)',
};

export const radii = { tile: 12, control: 14, card: 22, sheet: 28 };

export const spacing = { page: 18, gap: 12 };

export const sizes = { touchTarget: 44, field: 48, button: 52, tabBar: 60 };

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 44, letterSpacing: -1.2 },
  title: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -1 },
  heading: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.45 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const;
