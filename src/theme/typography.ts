import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

// Each weight is a separate family, because Android does not select a loaded font by weight.
export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;

/** The upper limits of the system's text size. Titles start large, and tab labels have no room. */
export const MAX_FONT_SCALES = { regular: 2, constrained: 1.3 };

const { serif, regular, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: serif, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: serif, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  amount: { fontFamily: bold, fontSize: 16, lineHeight: 20, fontVariant: ['tabular-nums'] },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  bodyAmount: { fontFamily: regular, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
