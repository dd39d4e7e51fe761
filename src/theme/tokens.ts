export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { sm: 8, md: 12, lg: 16, sheet: 20, pill: 999 } as const;

/** Minimum heights of touch targets. `large` is for checklist rows and capture buttons. */
export const targetSizes = {
  min: 44,
  field: 48,
  button: 52,
  large: 56,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 48 } as const;

/** Diameters of avatars and icon circles. */
export const circleSizes = { md: 40, xl: 112 } as const;

export const durationsMs = { fast: 150, enter: 220, loop: 1200 } as const;

export const MAX_FONT_SCALE = 1.5;

/** Android ignores `fontWeight` for these files, so each weight is its own family. */
export const fontFamilies = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

// A tighter line clips Arabic descenders and diacritics on Android.
const LINE_HEIGHT_RATIO = 1.5;

function createTextStyle(fontSize: number, weight: FontWeight) {
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    fontFamily: fontFamilies[weight],
  };
}

export const typography = {
  display: createTextStyle(24, 'bold'),
  title: createTextStyle(20, 'bold'),
  heading: createTextStyle(18, 'bold'),
  subheading: createTextStyle(16, 'semibold'),
  body: createTextStyle(16, 'regular'),
  label: createTextStyle(14, 'semibold'),
  detail: createTextStyle(14, 'regular'),
  caption: createTextStyle(12, 'regular'),
};

export type TextVariant = keyof typeof typography;
