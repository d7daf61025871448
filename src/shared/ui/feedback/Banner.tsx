import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sizes, spacing} from '../../config';
import {ChipGroup} from '../controls/Chip';
import {Icon, type IconName} from '../icon/Icon';
import {Text} from '../Text';
import {createThemedStyles} from '../theme/themeContext';
import {useAnnouncement} from './useAnnouncement';

type Props = {
  title: string;
  message?: string;
  icon?: IconName;
  isError?: boolean;
  /** `Chip`s with the next step. */
  children?: ReactNode;
};

/** States a condition that affects the whole screen. The title is announced. */
export function Banner({
  title,
  message,
  isError = false,
  icon = isError ? 'warning-box' : 'info-box',
  children,
}: Props) {
  const styles = useStyles();
  const color = isError ? 'error' : 'foreground';
  useAnnouncement(title);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, isError && styles.errorBanner]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <Text variant="rowTitle" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="metadata" color="textSecondary">
            {message}
          </Text>
        ) : null}
        {children && <ChipGroup>{children}</ChipGroup>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfacePressed,
  },
  errorBanner: {borderColor: colors.error},
  content: {flex: 1, gap: 2},
}));
