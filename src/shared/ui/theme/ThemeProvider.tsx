import {useMemo, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {getAppearance, isDarkColor, SCRIM_COLOR, type ThemeName} from '../../config';
import type {ThemeColors} from '../../services';
import {ThemeContext} from './themeContext';

function createPaperTheme(colors: ThemeColors, isMotionReduced: boolean) {
  const baseTheme = isDarkColor(colors.background) ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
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
  const isMotionReduced = useReducedMotion();
  const colors = useMemo(() => getAppearance(themeName)[scheme], [scheme, themeName]);
  const paperTheme = useMemo(
    () => createPaperTheme(colors, isMotionReduced),
    [colors, isMotionReduced],
  );

  return (
    <ThemeContext value={colors}>
      <StatusBar barStyle={isDarkColor(colors.background) ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
