import type {TextStyle} from 'react-native';

export const GUTTER = 20;
export const TOUCH_TARGET = 44;
export const RADIUS = {
  hero: 24,
  card: 20,
  button: 15,
  input: 12,
  pill: 999,
} as const;

// One family per weight, named by PostScript name, is what both phones can find.
export const FONTS = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const;

export const TYPE = {
  total: {fontFamily: FONTS.extraBold, fontSize: 52, lineHeight: 62},
  display: {fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40},
  title: {fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28},
  subtitle: {fontFamily: FONTS.medium, fontSize: 19, lineHeight: 26},
  heading: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23},
  lead: {fontFamily: FONTS.medium, fontSize: 17, lineHeight: 25},
  strong: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21},
  body: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
} satisfies Record<string, TextStyle>;

/** Headers and large type follow the system's text size only this far, leaving room for the rest. */
export const LARGE_TYPE_GROWTH = 1.4;

export type TypePreset = keyof typeof TYPE;
