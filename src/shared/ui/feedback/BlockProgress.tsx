import {View} from 'react-native';
import {createThemedStyles} from '../theme/themeContext';

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  blockCount?: number;
};

export function BlockProgress({label, progress, blockCount = 20}: Props) {
  const styles = useStyles();
  const filledCount = Math.round(progress * blockCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.row}>
      {Array.from({length: blockCount}, (_, index) => (
        <View key={index} style={[styles.block, index < filledCount && styles.filledBlock]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 3},
  block: {flex: 1, height: 10, backgroundColor: colors.surfaceVariant},
  filledBlock: {backgroundColor: colors.foreground},
}));
