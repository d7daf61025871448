import {StyleSheet} from 'react-native';
import {FAB} from 'react-native-paper';
import {spacing} from '../../config';
import {Icon, type IconName} from '../icon/Icon';

/** The bottom padding that keeps the last row of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type Props = {icon: IconName; label: string; onPress(): void};

export function FloatingButton({icon, label, onPress}: Props) {
  return (
    <FAB
      mode="flat"
      accessibilityLabel={label}
      icon={() => <Icon name={icon} color="background" />}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.gutter, bottom: spacing.lg, borderRadius: 28},
});
