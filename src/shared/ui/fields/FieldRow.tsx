import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../config';

const MIN_WIDTH_PER_WEIGHT = 80;

/** Lays out fields side by side in proportion to `weights`, and stacks them at large text sizes. */
export function FieldRow({weights = [], children}: {weights?: number[]; children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => {
        const weight = weights[index] ?? 1;
        return (
          <View
            style={{
              flexGrow: weight,
              flexShrink: 1,
              flexBasis: weight * MIN_WIDTH_PER_WEIGHT * fontScale,
            }}>
            {child}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md}});
