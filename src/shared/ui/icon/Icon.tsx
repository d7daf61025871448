import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ThemeColors} from '../../services';
import {createThemedStyles, useColors} from '../theme/themeContext';
import iconPaths from './iconPaths.json';
import illustrationPaths from './illustrationPaths.json';

export type IconName = keyof typeof iconPaths;
export type IllustrationName = keyof typeof illustrationPaths;

type Props<Name> = {name: Name; size?: number; color?: keyof ThemeColors};
type GlyphProps = {path: string; gridSize: number; size: number; color?: keyof ThemeColors};

const Glyph = memo(function Glyph({path, gridSize, size, color = 'foreground'}: GlyphProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`}>
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
});

/** A Pixelarticons glyph for controls, at 24 points or less. */
export function Icon({name, size = 24, color}: Props<IconName>) {
  return <Glyph path={iconPaths[name]} gridSize={24} size={size} color={color} />;
}

/** A Streamline Pixel glyph for tabs and illustrations, at 32 points or more. */
export function Illustration({name, size = 128, color}: Props<IllustrationName>) {
  return <Glyph path={illustrationPaths[name]} gridSize={32} size={size} color={color} />;
}

export function IconCircle({name}: {name: IconName}) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={name} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
