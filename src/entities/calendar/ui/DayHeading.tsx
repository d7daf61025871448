import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/config';
import {Text} from '../../../shared/ui';

export function DayHeading({label}: {label: string}) {
  const divider = (
    <Text aria-hidden variant="metadata" color="textSecondary">
      ──
    </Text>
  );
  return (
    <View style={styles.heading}>
      {divider}
      <Text role="heading" variant="metadata" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {divider}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  label: {flexShrink: 1},
});
