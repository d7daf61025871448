import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {sizes, spacing} from '../../config';
import {createThemedStyles} from '../theme/themeContext';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A list row whose pressed background extends across the gutters of its parent. */
export function RowPressable({style, ...props}: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.row, pressed && styles.pressed, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pressed: {backgroundColor: colors.surfacePressed},
}));
