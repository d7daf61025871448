import {createContext, useContext, useState, type ComponentType} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {isDarkColor} from '../../config';
import {useColors} from '../theme/themeContext';
import {Field, useFieldStyles, type FieldProps} from './Field';

/** The numeric keypad of iOS has no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A bottom sheet supplies its own input, which moves the sheet above the keyboard. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);

/** Returns `props` with the theme's colours and a frame that shows focus and validity. */
export function useFramedInputProps(props: TextInputProps, isInvalid: boolean): TextInputProps {
  const colors = useColors();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return {
    placeholderTextColor: colors.textSecondary,
    selectionColor: colors.outline,
    cursorColor: colors.foreground,
    keyboardAppearance: isDarkColor(colors.background) ? 'dark' : 'light',
    ...props,
    style: [
      styles.frame,
      styles.text,
      props.multiline && styles.multilineText,
      isFocused && styles.focusedFrame,
      isInvalid && styles.invalidFrame,
      props.style,
    ],
    onFocus: event => {
      setIsFocused(true);
      props.onFocus?.(event);
    },
    onBlur: event => {
      setIsFocused(false);
      props.onBlur?.(event);
    },
  };
}

type Props = FieldProps &
  TextInputProps & {
    /** Marks the frame when the error is shown elsewhere. */
    isInvalid?: boolean;
  };

export function TextField({label, hint, error, isInvalid = Boolean(error), ...props}: Props) {
  const Input = useContext(TextInputContext);
  const inputProps = useFramedInputProps(props, isInvalid);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} {...inputProps} />
    </Field>
  );
}
