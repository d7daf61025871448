import {Keyboard, StyleSheet} from 'react-native';
import {spacing} from '../../config';
import {SpringPressable} from '../controls/SpringPressable';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {Field, useFieldStyles, type FieldProps} from './Field';

type Props = FieldProps & {value: string; placeholder: string; icon: IconName; onPress(): void};

/** A field that opens a picker instead of the keyboard. */
export function PressableField({label, hint, error, value, placeholder, icon, onPress}: Props) {
  const fieldStyles = useFieldStyles();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <SpringPressable
        aria-label={`${label}, ${value || placeholder}`}
        onPress={openPicker}
        style={[fieldStyles.frame, styles.row, Boolean(error) && fieldStyles.invalidFrame]}>
        <Text color={value ? 'foreground' : 'textSecondary'} style={styles.text}>
          {value || placeholder}
        </Text>
        <Icon name={icon} />
      </SpringPressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
