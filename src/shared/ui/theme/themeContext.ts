import {createContext, useContext} from 'react';
import {StyleSheet, type ImageStyle, type TextStyle, type ViewStyle} from 'react-native';
import {getAppearance} from '../../config';
import type {ThemeColors} from '../../services';

export const ThemeContext = createContext(getAppearance('automatic').light);

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, created once for each theme. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: ThemeColors) => Styles) {
  const stylesByTheme = new WeakMap<ThemeColors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles = stylesByTheme.get(colors) ?? StyleSheet.create(createStyles(colors));
    stylesByTheme.set(colors, styles);
    return styles;
  };
}
