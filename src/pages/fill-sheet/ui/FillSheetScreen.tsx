import {useState} from 'react';
import {selectTemplate} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {ScreenProps} from '../../../shared/navigation';
import {Button, Dialog, Text} from '../../../shared/ui';
import {FillSheet} from './FillSheet';

export function FillSheetScreen({navigation, route: {params}}: ScreenProps<'FillSheet'>) {
  // The first version is kept, so that a sync cannot change the form while it is being filled.
  const [template] = useState(useAppSelector(state => selectTemplate(state, params.templateId)));

  if (!template) {
    return (
      <Dialog title={t('fill.missing.title')} onDismiss={navigation.goBack}>
        <Text color="textSecondary">{t('fill.missing.message')}</Text>
        <Button label={t('common.close')} onPress={navigation.goBack} />
      </Dialog>
    );
  }
  return <FillSheet template={template} params={params} />;
}
