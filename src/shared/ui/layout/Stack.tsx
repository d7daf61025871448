import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../config';

type Props = ViewProps & {gap?: keyof typeof spacing};

/** Lays out its children in a column. */
export function Stack({gap = 'md', style, ...props}: Props) {
  return <View style={[{gap: spacing[gap]}, style]} {...props} />;
}

/** Puts its children at opposite ends of a line, and wraps them when they do not fit. */
export function SplitRow({gap = 'md', style, ...props}: Props) {
  return <View style={[styles.splitRow, {columnGap: spacing[gap]}, style]} {...props} />;
}

const styles = StyleSheet.create({
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
