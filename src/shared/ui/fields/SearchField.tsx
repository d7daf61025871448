import {StyleSheet, TextInput, View} from 'react-native';
import {sizes, spacing} from '../../config';
import {t} from '../../i18n';
import {IconButton} from '../controls/IconButton';
import {Icon} from '../icon/Icon';
import {Text} from '../Text';
import {useFramedInputProps} from './TextField';

type Props = {label: string; value: string; onChangeText(value: string): void; maxLength?: number};

export function SearchField({label, value, onChangeText, maxLength}: Props) {
  const inputProps = useFramedInputProps(
    {value, onChangeText, maxLength, style: styles.input},
    false,
  );
  return (
    <View style={styles.container}>
      <Text aria-hidden style={styles.prompt}>
        {'>'}
      </Text>
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      <View style={styles.accessory}>
        {value ? (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : (
          <Icon name="search" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center'},
  prompt: {position: 'absolute', left: spacing.md},
  input: {paddingLeft: spacing.xxl + 2, paddingRight: sizes.touchTarget},
  accessory: {position: 'absolute', right: 0, width: sizes.touchTarget, alignItems: 'center'},
});
