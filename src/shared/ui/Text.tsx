import {memo} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {MAX_FONT_SCALES, typography, type TextVariant} from '../config';
import type {ThemeColors} from '../services';
import {useColors} from './theme/themeContext';

type Props = TextProps & {variant?: TextVariant; color?: keyof ThemeColors};

export function Text({variant = 'body', color = 'foreground', style, ...props}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variantStyles[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}

type HighlightProps = {isInverse?: boolean; children: string};

/** A highlighted run inside `Text`: a token, a filled value or a search match. */
export const Highlight = memo(function Highlight({isInverse = false, children}: HighlightProps) {
  const {background, foreground, surfaceVariant} = useColors();
  const style = isInverse
    ? {color: background, backgroundColor: foreground}
    : {color: foreground, backgroundColor: surfaceVariant};
  return <NativeText style={style}>{children}</NativeText>;
});

const variantStyles = StyleSheet.create(typography);
