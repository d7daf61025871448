import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sizes, spacing} from '../../config';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {createThemedStyles} from '../theme/themeContext';
import {SpringPressable} from './SpringPressable';

type Props = {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  /** For the checkbox and radio roles: inverse video with a check mark. */
  isSelected?: boolean;
  /** For the button role: inverse video. */
  isPrimary?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Must contain `label`. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected,
  isPrimary,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const isInverse = isSelected || isPrimary;
  const color = isInverse ? 'background' : 'foreground';
  const leadingIcon = isSelected ? 'check' : icon;

  return (
    <SpringPressable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isInverse && styles.inverse]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </SpringPressable>
  );
}

/** A wrapping row of chips. */
export function ChipGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  inverse: {backgroundColor: colors.foreground, borderColor: colors.foreground},
  label: {flexShrink: 1},
}));
