import type {StyleProp, ViewStyle} from 'react-native';
import {sizes, spacing} from '../../config';
import {Spinner} from '../feedback/Spinner';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {createThemedStyles} from '../theme/themeContext';
import {SpringPressable} from './SpringPressable';

const CONTENT_COLORS = {
  primary: 'background',
  secondary: 'foreground',
  text: 'foreground',
  destructive: 'error',
} as const;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Must contain `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  const color = isDisabled ? 'outline' : CONTENT_COLORS[variant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isDisabled ? styles.disabled : styles[variant], style]}>
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="rowTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  primary: {borderColor: colors.foreground, backgroundColor: colors.foreground},
  secondary: {borderColor: colors.foreground},
  text: {borderColor: 'transparent'},
  destructive: {borderColor: colors.error},
  disabled: {borderColor: colors.outline, borderStyle: 'dashed'},
  label: {flexShrink: 1, textAlign: 'center'},
}));
