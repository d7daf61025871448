import type {TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32} as const;

export const sizes = {
  radius: 8,
  border: 2,
  shadowOffset: 4,
  touchTarget: 48,
  row: 52,
  header: 56,
  maxContentWidth: 600,
} as const;

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.6)';

export const PRESS_SPRING = {damping: 20, stiffness: 450, mass: 0.5} as const;

/** Each name is both the file name (Android) and the PostScript name (iOS). */
const fonts = {
  pixel: 'PressStart2P-Regular',
  regular: 'JetBrainsMono-Regular',
  medium: 'JetBrainsMono-Medium',
  semiBold: 'JetBrainsMono-SemiBold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  // JetBrains Mono implements its ligatures as contextual alternates.
  return {fontFamily, fontSize, lineHeight, fontVariant: ['no-contextual', 'no-common-ligatures']};
}

export const typography = {
  clockLarge: createTextStyle(fonts.pixel, 48, 60),
  clock: createTextStyle(fonts.pixel, 32, 44),
  pageTitle: createTextStyle(fonts.pixel, 18, 28),
  headline: createTextStyle(fonts.medium, 22, 30),
  heading: createTextStyle(fonts.semiBold, 17, 24),
  rowTitle: createTextStyle(fonts.medium, 15, 22),
  body: createTextStyle(fonts.regular, 16, 24),
  label: createTextStyle(fonts.medium, 13, 20),
  metadata: createTextStyle(fonts.regular, 13, 20),
  sectionLabel: {
    ...createTextStyle(fonts.semiBold, 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tag: createTextStyle(fonts.medium, 12, 16),
  tabLabel: createTextStyle(fonts.semiBold, 11, 16),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Variants that are already large, or that sit in a fixed bar, scale less than body text. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clockLarge: 1,
  clock: 1,
  pageTitle: 1.2,
  tabLabel: 1.2,
};
