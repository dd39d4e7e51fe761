export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface ToneColors {
  fill: string;
  /** Readable on the page, on a surface and on `tint`. */
  text: string;
  tint: string;
  tintBorder: string;
}

export interface Theme {
  scheme: 'light' | 'dark';
  colors: {
    background: string;
    surface: string;
    surfaceAlt: string;
    border: string;
    /** The edge of an empty field must show in sunlight, so it has a 3:1 contrast. */
    fieldBorder: string;
    text: string;
    textSecondary: string;
    textMuted: string;
    /** Text and icons on a primary or danger fill. */
    onFill: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColors>;
}

// Hexadecimal alpha channels: 12% and 31%.
const TINT_ALPHA = '1F';
const TINT_BORDER_ALPHA = '4F';

function createTone(fill: string, text: string): ToneColors {
  return {
    fill,
    text,
    tint: fill + TINT_ALPHA,
    tintBorder: fill + TINT_BORDER_ALPHA,
  };
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    background: '#FFFFFF',
    surface: '#F8FAFC',
    surfaceAlt: '#F1F5F9',
    border: '#E1E7EF',
    fieldBorder: '#8794A7',
    text: '#1D283A',
    textSecondary: '#344256',
    textMuted: '#58667A',
    onFill: '#FFFFFF',
    scrim: '#0000008C',
  },
  tones: {
    primary: createTone('#2463EB', '#1D4FD7'),
    success: createTone('#1B9D4A', '#166534'),
    warning: createTone('#F59E0B', '#92400E'),
    danger: createTone('#DC2828', '#B91C1C'),
    neutral: createTone('#5C6B7F', '#344256'),
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    background: '#11141D',
    surface: '#171C26',
    surfaceAlt: '#2A2F3C',
    border: '#2F3541',
    fieldBorder: '#5D6779',
    text: '#E7EBEF',
    textSecondary: '#CBD5E1',
    textMuted: '#95A1B2',
    onFill: '#11141D',
    scrim: '#000000B3',
  },
  tones: {
    primary: createTone('#3C83F6', '#61A6FA'),
    success: createTone('#2EB860', '#4ADE80'),
    warning: createTone('#F6A823', '#F6A823'),
    danger: createTone('#F87171', '#F87171'),
    neutral: createTone('#95A1B2', '#CBD5E1'),
  },
};

export const markupColors = {
  red: '#EF2B2B',
  yellow: '#FFD60A',
  blue: '#2F80FF',
} as const;

/** The same in both themes, because signatures, photos and shadows do not follow the theme. */
export const fixedColors = {
  ink: '#14213D',
  paper: '#FFFFFF',
  paperMuted: '#5C6B7F',
  paperRule: '#C3CDDB',
  photoBackdrop: '#0B0D12',
  photoOverlay: '#000000B3',
  onPhoto: '#FFFFFF',
  shadow: '#00000040',
} as const;
