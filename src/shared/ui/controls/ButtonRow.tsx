import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../config';

const MIN_BUTTON_WIDTH = 104;

/** Lays out buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, {minWidth: MIN_BUTTON_WIDTH * fontScale}]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
