import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '../../config';
import {t} from '../../i18n';
import {IconButton} from '../controls/IconButton';
import {Icon} from '../icon/Icon';
import {Text} from '../Text';
import {useFramedInputProps} from './TextField';

type Props = {
  label: string;
  value: string;
  onChangeText(value: string): void;
  onFocus?(): void;
  maxLength?: number;
};

/** The prompt character and the gap after it. */
const PROMPT_WIDTH = 20;

export function SearchField({label, value, onChangeText, onFocus, maxLength}: Props) {
  const {fontScale} = useWindowDimensions();
  const paddingLeft = spacing.md + PROMPT_WIDTH * fontScale;
  const inputProps = useFramedInputProps(
    {value, onChangeText, onFocus, maxLength, style: [styles.input, {paddingLeft}]},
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
  input: {paddingRight: sizes.touchTarget},
  accessory: {position: 'absolute', right: 0, width: sizes.touchTarget, alignItems: 'center'},
});
