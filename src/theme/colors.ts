export type Tone = 'primary' | 'success' | 'info' | 'warning' | 'error' | 'neutral';

export const LIGHT_COLORS = {
  background: '#FCF4F4',
  surface: '#FFFFFF',
  surfaceMuted: '#F6EAEC',
  /** The selected segment of a segmented control. */
  surfaceSelected: '#FFFFFF',
  border: '#EFDDE0',
  outline: '#A08690',
  text: '#26131B',
  textMuted: '#74565F',
  primary: '#9B1B53',
  onPrimary: '#FFFFFF',
  primaryTint: '#FAE3EC',
  success: '#0B5D3E',
  successTint: '#DDF3E8',
  info: '#1D449C',
  infoTint: '#E2EAFB',
  warning: '#7A4100',
  warningTint: '#FCEBCF',
  error: '#A3191C',
  errorTint: '#FCE4E2',
  neutral: '#4A4550',
  neutralTint: '#ECE9ED',
  /** Contrasts with the surface and with expo-checkbox's check mark, which is always white. */
  checkboxFill: '#9B1B53',
  /** Behind selected text on Android. */
  textSelection: '#F7C3D7',
  meterNormal: '#3FA37C',
  meterLow: '#E09A2D',
  /** Text on `PASTEL_COLORS`. */
  onPastel: '#26131B',
  scrim: 'rgba(38, 19, 27, 0.45)',
  shadow: 'rgba(155, 27, 83, 0.28)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#1A0D14',
  surface: '#26151E',
  surfaceMuted: '#35202B',
  surfaceSelected: '#1A0D14',
  border: '#45293A',
  outline: '#8C6879',
  text: '#FBEAF1',
  textMuted: '#CDA9B8',
  primary: '#F58DB8',
  onPrimary: '#3A0A20',
  primaryTint: '#481F33',
  success: '#6FDDB0',
  successTint: '#16352B',
  info: '#9DBDFB',
  infoTint: '#1E2A48',
  warning: '#F7C566',
  warningTint: '#3D2C12',
  error: '#FF9C96',
  errorTint: '#45191B',
  neutral: '#CFC7D2',
  neutralTint: '#352E38',
  checkboxFill: '#C9407D',
  textSelection: '#7A2A4E',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Bubbles and avatars, in both color schemes. */
export const PASTEL_COLORS = {
  pink: '#F7A8C4',
  peach: '#FBC4A6',
  lilac: '#CDB7F2',
  butter: '#F6D98B',
  mint: '#A9DEC9',
  coral: '#F4B3B0',
};

/** The logo and product artwork, in both color schemes. */
export const ARTWORK_COLORS = {
  berry: '#9B1B53',
  petal: '#FDE9F0',
  gold: '#D9B27C',
  plum: '#4A2436',
  highlight: '#FFFFFF',
};

/** The celebration screen, in both color schemes. */
export const CELEBRATION_COLORS = {
  gradientStart: '#B22A66',
  gradientEnd: '#5E0F34',
  content: '#FFFFFF',
};
