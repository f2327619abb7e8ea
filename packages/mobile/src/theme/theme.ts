// The tokens for spacing, shape, type and colour. LOOK.md gives the reasons.

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const radius = { card: 22, tile: 28, round: 999 };

export const sizes = { icon: 28, target: 48, row: 64, outline: 2 };

export const fonts = {
  regular: 'AtkinsonHyperlegible-Regular',
  bold: 'AtkinsonHyperlegible-Bold',
};

/** Line height as a multiple of the font size. */
export const LEADING = 1.25;

/** `maxScale` stops growth at about the size of the system's largest body text. */
export const typography = {
  title: { fontSize: 34, fontFamily: fonts.bold, maxScale: 1.7 },
  heading: { fontSize: 24, fontFamily: fonts.bold, maxScale: 2 },
  label: { fontSize: 21, fontFamily: fonts.bold, maxScale: 2.3 },
  passage: { fontSize: 25, fontFamily: fonts.regular, maxScale: 2 },
  body: { fontSize: 20, fontFamily: fonts.regular, maxScale: 2.4 },
  detail: { fontSize: 17, fontFamily: fonts.regular, maxScale: 2.6 },
};

export type TextVariant = keyof typeof typography;

/** A surface, at rest and pressed, with the colour of whatever is on it. */
export interface Tone {
  fill: string;
  pressed: string;
  ink: string;
  outline: string;
}

const warning: Tone = {
  fill: '#FFD257',
  pressed: '#E8B320',
  ink: '#1F1600',
  outline: '#FFD257',
};

const light = {
  colors: {
    page: '#F2F4F8',
    card: '#FFFFFF',
    text: '#0B0E14',
    mutedText: '#3A4252',
    accent: '#0A3FB5',
    hairline: '#C3CAD6',
    /** Laid over the camera picture. */
    dimmer: '#0B1B3D66',
  },
  tones: {
    plain: {
      fill: '#FFFFFF',
      pressed: '#E1EAFB',
      ink: '#0B0E14',
      outline: '#FFFFFF',
    },
    tinted: {
      fill: '#E3ECFF',
      pressed: '#C4D7FC',
      ink: '#08338F',
      outline: '#E3ECFF',
    },
    primary: {
      fill: '#0A3FB5',
      pressed: '#062A7D',
      ink: '#FFFFFF',
      outline: '#0A3FB5',
    },
    glass: {
      fill: '#FFFFFFDB',
      pressed: '#D3E0FAEB',
      ink: '#0B0E14',
      outline: '#FFFFFF99',
    },
    warning,
    danger: {
      fill: '#A30F1C',
      pressed: '#780812',
      ink: '#FFFFFF',
      outline: '#A30F1C',
    },
  },
};

export type Palette = typeof light;
export type ToneName = keyof Palette['tones'];

const dark: Palette = {
  colors: {
    page: '#0B0E14',
    card: '#1A1F2A',
    text: '#FFFFFF',
    mutedText: '#CBD2DF',
    accent: '#A8CBFF',
    hairline: '#414A5C',
    dimmer: '#0B0E1485',
  },
  tones: {
    plain: {
      fill: '#1A1F2A',
      pressed: '#2A3345',
      ink: '#FFFFFF',
      outline: '#1A1F2A',
    },
    tinted: {
      fill: '#22355C',
      pressed: '#101C36',
      ink: '#CFE2FF',
      outline: '#22355C',
    },
    primary: {
      fill: '#1546BE',
      pressed: '#0D3089',
      ink: '#FFFFFF',
      outline: '#A8CBFF',
    },
    glass: {
      fill: '#1A1F2ACC',
      pressed: '#2A3345EB',
      ink: '#FFFFFF',
      outline: '#FFFFFF29',
    },
    warning,
    danger: { ...light.tones.danger, outline: '#FFB3B8' },
  },
};

export const palettes = { light, dark };
