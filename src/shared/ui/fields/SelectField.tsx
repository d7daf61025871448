import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {typography} from '../../config';
import {t} from '../../i18n';
import {useServices} from '../../services';
import {Button} from '../controls/Button';
import {Dialog} from '../overlays/Dialog';
import {useColors} from '../theme/themeContext';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {FieldValue, PressableField, valueStyles} from './PressableField';

type Props = FieldProps & {
  options: string[];
  /** An empty string means that nothing is selected. */
  value: string;
  placeholder: string;
  onChange(value: string): void;
};

function SystemPicker({
  label,
  options,
  value,
  placeholder,
  onChange,
  isTransparent,
}: Props & {isTransparent?: boolean}) {
  const {foreground, background} = useColors();
  const itemStyle = {
    color: foreground,
    backgroundColor: background,
    fontFamily: typography.body.fontFamily,
  };
  return (
    <Picker
      mode="dropdown"
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={option => onChange(option)}
      itemStyle={itemStyle}
      style={isTransparent && styles.transparentOverlay}>
      {[...new Set(['', ...options])].map(option => (
        <Picker.Item key={option} label={option || placeholder} value={option} style={itemStyle} />
      ))}
    </Picker>
  );
}

/** Android: a transparent drop-down receives the taps above the themed field. */
function DropdownField(props: Props) {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...props}>
      <View>
        <View
          aria-hidden
          style={[
            fieldStyles.frame,
            valueStyles.row,
            Boolean(props.error) && fieldStyles.invalidFrame,
          ]}>
          <FieldValue {...props} icon="chevron-down" />
        </View>
        <SystemPicker {...props} isTransparent />
      </View>
    </Field>
  );
}

/** iOS: the picker is a wheel, which opens in a dialog. */
function WheelField(props: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <PressableField {...props} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={props.label} onDismiss={closeDialog}>
          <SystemPicker {...props} />
          <Button label={t('common.done')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

export function SelectField(props: Props) {
  const {device} = useServices();
  return device.platform === 'ios' ? <WheelField {...props} /> : <DropdownField {...props} />;
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  transparentOverlay: {position: 'absolute', width: '100%', height: '100%', opacity: 0.01},
});
