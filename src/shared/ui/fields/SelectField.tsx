import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {View, type StyleProp, type TextStyle} from 'react-native';
import {sizes, spacing, typography} from '../../config';
import {t} from '../../i18n';
import {useServices} from '../../services';
import {Button} from '../controls/Button';
import {Icon} from '../icon/Icon';
import {Dialog} from '../overlays/Dialog';
import {createThemedStyles, useColors} from '../theme/themeContext';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {PressableField} from './PressableField';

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
  style,
}: Props & {style?: StyleProp<TextStyle>}) {
  const {foreground, background} = useColors();
  const {fontFamily, fontSize} = typography.body;
  const itemStyle = {color: foreground, backgroundColor: background, fontFamily, fontSize};
  return (
    <Picker
      mode="dropdown"
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={option => onChange(option)}
      dropdownIconColor={background}
      itemStyle={itemStyle}
      style={style}>
      {[...new Set(['', ...options, value])].map(option => (
        <Picker.Item key={option} label={option || placeholder} value={option} style={itemStyle} />
      ))}
    </Picker>
  );
}

/** Android: the picker is a drop-down, whose own arrow the pixel icon covers. */
function DropdownField(props: Props) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field {...props}>
      <View
        style={[fieldStyles.frame, Boolean(props.error) && fieldStyles.invalidFrame, styles.frame]}>
        <SystemPicker {...props} style={[fieldStyles.text, styles.dropdown]} />
        <View style={styles.arrow}>
          <Icon name="chevron-down" />
        </View>
      </View>
    </Field>
  );
}

/** Holds the selection inside the dialog, because the wheel spins back if its prop arrives late. */
function WheelForm({value, onChange, ...props}: Props) {
  const [selectedOption, setSelectedOption] = useState(value);

  return (
    <>
      <SystemPicker {...props} value={selectedOption} onChange={setSelectedOption} />
      <Button label={t('common.done')} onPress={() => onChange(selectedOption)} />
    </>
  );
}

/** iOS: the picker is a wheel, which opens in a dialog. */
function WheelField(props: Props) {
  const [isOpen, setIsOpen] = useState(false);

  function confirmOption(option: string) {
    setIsOpen(false);
    props.onChange(option);
  }

  return (
    <>
      <PressableField {...props} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={props.label} onDismiss={() => setIsOpen(false)}>
          <WheelForm {...props} onChange={confirmOption} />
        </Dialog>
      )}
    </>
  );
}

export function SelectField(props: Props) {
  const {device} = useServices();
  return device.platform === 'ios' ? <WheelField {...props} /> : <DropdownField {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  frame: {justifyContent: 'center', paddingTop: 0, paddingBottom: 0, paddingHorizontal: spacing.sm},
  dropdown: {minHeight: sizes.touchTarget - 2, borderWidth: 0, backgroundColor: colors.background},
  arrow: {
    position: 'absolute',
    right: spacing.sm,
    paddingRight: spacing.xs,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
}));
