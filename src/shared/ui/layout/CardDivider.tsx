import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {sizes, spacing} from '../../config';
import {useColors} from '../theme/themeContext';

/** A dashed line across a `Card`. It is an SVG because iOS cannot dash a single border side. */
export function CardDivider() {
  const {outline} = useColors();
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width="100%" height={sizes.border}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={outline}
          strokeWidth={sizes.border}
          strokeDasharray="6 4"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: -spacing.lg, marginVertical: spacing.lg},
});
