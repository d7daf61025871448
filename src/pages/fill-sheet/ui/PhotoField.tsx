import {Image, StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useServices} from '../../../shared/services';
import {Chip, Field, PressableField, useErrorReporting, type FieldProps} from '../../../shared/ui';

type Props = FieldProps & {value: string; onChange(imageUri: string): void};

export function PhotoField({value, onChange, ...fieldProps}: Props) {
  const {photoPicker} = useServices();
  const runOperation = useErrorReporting();

  async function choosePhoto() {
    onChange((await photoPicker.pickPhoto()) ?? '');
  }

  if (!value) {
    return (
      <PressableField
        {...fieldProps}
        value=""
        icon="image"
        placeholder={t('fill.choosePhoto')}
        onPress={() => runOperation(choosePhoto, t('fill.photoFailed'))}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <Image
          accessible
          aria-label={t('fill.photoChosen')}
          source={{uri: value}}
          style={styles.photo}
        />
        <Chip icon="close" label={t('fill.removePhoto')} onPress={() => onChange('')} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md},
  photo: {width: 96, height: 96, borderRadius: sizes.radius},
});
