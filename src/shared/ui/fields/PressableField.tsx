import {StyleSheet} from 'react-native';
import {spacing} from '../../config';
import {SpringPressable} from '../controls/SpringPressable';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {Field, useFieldStyles, type FieldProps} from './Field';

type ValueProps = {value: string; placeholder: string; icon: IconName};

export function FieldValue({value, placeholder, icon}: ValueProps) {
  return (
    <>
      <Text color={value ? 'foreground' : 'textSecondary'} style={valueStyles.text}>
        {value || placeholder}
      </Text>
      <Icon name={icon} />
    </>
  );
}

/** A field that opens a picker instead of the keyboard. */
export function PressableField({
  label,
  hint,
  error,
  onPress,
  ...valueProps
}: FieldProps & ValueProps & {onPress(): void}) {
  const styles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <SpringPressable
        aria-label={`${label}, ${valueProps.value || valueProps.placeholder}`}
        onPress={() => onPress()}
        style={[styles.frame, valueStyles.row, Boolean(error) && styles.invalidFrame]}>
        <FieldValue {...valueProps} />
      </SpringPressable>
    </Field>
  );
}

export const valueStyles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
