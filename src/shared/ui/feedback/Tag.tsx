import {View} from 'react-native';
import {spacing} from '../../config';
import {Text} from '../Text';
import {createThemedStyles} from '../theme/themeContext';

/** A short non-interactive label, such as a keyword. */
export function Tag({text, isInverse = false}: {text: string; isInverse?: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isInverse && styles.inverse]}>
      <Text variant="tag" color={isInverse ? 'background' : 'foreground'} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  inverse: {backgroundColor: colors.foreground},
}));
