import type {ComponentType} from 'react';
import type {StyleProp, TextInputProps, TextStyle} from 'react-native';

/** Shows the system picker while it is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  /** `yyyy-MM-dd` in date mode, `HH:mm` in time mode. */
  value: string;
  onConfirm(value: string): void;
  onDismiss(): void;
};

/** Fills its parent with the camera preview. Requires the camera permission. */
export type QrScannerProps = {
  onScan(text: string): void;
  onError(error: Error): void;
};

export type HighlightedTextInputProps = Omit<TextInputProps, 'value' | 'children'> & {
  /** The value of the input is the concatenated text of the spans. */
  spans: {text: string; style?: StyleProp<TextStyle>}[];
};

/** Views that only a platform can draw. */
export interface PlatformViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  HighlightedTextInput: ComponentType<HighlightedTextInputProps>;
}
