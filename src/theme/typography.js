import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

export const fontAssets = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

const regular = 'Figtree_400Regular';
const semiBold = 'Figtree_600SemiBold';
const bold = 'Figtree_700Bold';
const extraBold = 'Figtree_800ExtraBold';

export const typography = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  numeral: { fontFamily: extraBold, fontSize: 22, lineHeight: 24 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
};

/** Limits text in bars that never scroll, so that large text leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;
