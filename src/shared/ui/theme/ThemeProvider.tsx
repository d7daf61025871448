import {useMemo, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeProvider as PaperThemeProvider, useTheme, type MD3Theme} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {getAppearance, isDarkColor, SCRIM_COLOR, type ThemeName} from '../../config';
import type {ThemeColors} from '../../services';
import {ThemeContext} from './themeContext';

function createPaperTheme(baseTheme: MD3Theme, colors: ThemeColors, isMotionReduced: boolean) {
  return {
    ...baseTheme,
    dark: isDarkColor(colors.background),
    animation: {scale: isMotionReduced ? 0 : 1},
    colors: {
      ...baseTheme.colors,
      backdrop: SCRIM_COLOR,
      inverseSurface: colors.foreground,
      primaryContainer: colors.foreground,
      onPrimaryContainer: colors.background,
    },
  };
}

export function ThemeProvider({themeName, children}: {themeName: ThemeName; children: ReactNode}) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const baseTheme = useTheme();
  const isMotionReduced = useReducedMotion();
  const colors = useMemo(() => getAppearance(themeName)[scheme], [scheme, themeName]);
  const paperTheme = useMemo(
    () => createPaperTheme(baseTheme, colors, isMotionReduced),
    [baseTheme, colors, isMotionReduced],
  );

  return (
    <ThemeContext value={colors}>
      <StatusBar barStyle={isDarkColor(colors.background) ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
