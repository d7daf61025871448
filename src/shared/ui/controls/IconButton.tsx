import {StyleSheet} from 'react-native';
import {sizes} from '../../config';
import {Icon, type IconName} from '../icon/Icon';
import {SpringPressable} from './SpringPressable';

type Props = {icon: IconName; label: string; onPress(): void};

export function IconButton({icon, label, onPress}: Props) {
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
