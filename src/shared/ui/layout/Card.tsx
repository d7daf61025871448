import {View, type ViewProps} from 'react-native';
import {sizes, spacing} from '../../config';
import {createThemedStyles} from '../theme/themeContext';

/** The focal element of a screen: a border with a hard offset shadow. */
export function Card({style, ...props}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    marginRight: sizes.shadowOffset,
    marginBottom: sizes.shadowOffset,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
    boxShadow: `${sizes.shadowOffset}px ${sizes.shadowOffset}px 0 ${colors.foreground}`,
  },
}));
