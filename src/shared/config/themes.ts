import type {Appearance, ThemeColors} from '../services';

/** Each theme is a background and a foreground colour. */
const THEME_COLOR_PAIRS = {
  paper: ['#F7F3E8', '#1B1813'],
  ember: ['#0C0A07', '#FFB638'],
  white: ['#FFFFFF', '#000000'],
  black: ['#000000', '#FFFFFF'],
  sky: ['#E6F1FB', '#0A2140'],
  phosphor: ['#030A05', '#4DF76B'],
  ice: ['#04121A', '#7FE3FF'],
  cobalt: ['#0F2A5C', '#F2F6FF'],
  plum: ['#21132F', '#E9D5FF'],
  rose: ['#1E0C13', '#FFB3C7'],
  forest: ['#0F2A1F', '#BFEBCF'],
  graphite: ['#222326', '#ECECEC'],
} as const;

export const THEME_NAMES = [
  'automatic',
  'paper',
  'ember',
  'white',
  'black',
  'sky',
  'phosphor',
  'ice',
  'cobalt',
  'plum',
  'rose',
  'forest',
  'graphite',
] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Returns the opaque colour of `foreground` at `opacity` over `background`. */
function blendColors(background: string, foreground: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map(offset => {
    const value =
      readChannel(background, offset) * (1 - opacity) + readChannel(foreground, offset) * opacity;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export function isDarkColor(color: string): boolean {
  return CHANNEL_OFFSETS.every(offset => readChannel(color, offset) < 128);
}

function getThemeColors(name: Exclude<ThemeName, 'automatic'>): ThemeColors {
  const [background, foreground] = THEME_COLOR_PAIRS[name];
  return {
    background,
    foreground,
    textSecondary: blendColors(background, foreground, 0.72),
    outline: blendColors(background, foreground, 0.55),
    surfaceVariant: blendColors(background, foreground, 0.12),
    surfacePressed: blendColors(background, foreground, 0.06),
    error: isDarkColor(background) ? '#FF8A80' : '#A3140C',
  };
}

export function getAppearance(name: ThemeName): Appearance {
  if (name === 'automatic') {
    return {light: getThemeColors('paper'), dark: getThemeColors('ember')};
  }
  const colors = getThemeColors(name);
  return {light: colors, dark: colors};
}
