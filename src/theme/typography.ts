import type { TextStyle } from 'react-native';

type TextVariantStyle = TextStyle & { fontFamily: string; fontSize: number; lineHeight: number };

// React Native clips Sarabun's stacked marks (ที่, น้ำผึ้ง) at a smaller line height.
export const THAI_LINE_HEIGHT_RATIO = 1.75;

function buildThaiStyle(fontFamily: string, fontSize: number): TextVariantStyle {
  return { fontFamily, fontSize, lineHeight: fontSize * THAI_LINE_HEIGHT_RATIO };
}

// The weight is part of the family name. With fontWeight, Android falls back to the system font.
export const typography = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 42, lineHeight: 52, letterSpacing: -1 },
  screenTitle: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  headline: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  sectionTitle: { fontFamily: 'Inter_800ExtraBold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 16 },
  sectionLabel: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  thaiSmall: buildThaiStyle('Sarabun_500Medium', 19),
  thai: buildThaiStyle('Sarabun_500Medium', 24),
  thaiWord: buildThaiStyle('Sarabun_600SemiBold', 42),
  thaiCard: buildThaiStyle('Sarabun_600SemiBold', 56),
  // Inter draws a tone mark on ɔ over the next letter.
  romanisation: { fontFamily: 'NotoSans_400Regular', fontSize: 15, lineHeight: 22 },
  romanisationLarge: { fontFamily: 'NotoSans_400Regular', fontSize: 21, lineHeight: 30 },
  syllable: { fontFamily: 'NotoSans_600SemiBold', fontSize: 18, lineHeight: 26 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof typography;
