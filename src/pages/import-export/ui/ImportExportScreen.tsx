import {t} from '../../../shared/i18n';
import type {ScreenProps} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {Button, ListRow, Notice, Screen, SectionLabel, useErrorReporting} from '../../../shared/ui';
import {ExportCard} from './ExportCard';

const SOURCES = ['keychime', 'espanso', 'textExpander', 'raycast', 'alfred', 'apple'] as const;

export function ImportExportScreen({navigation}: ScreenProps<'ImportExport'>) {
  const {files} = useServices();
  const runOperation = useErrorReporting();

  const pickFile = () =>
    runOperation(async () => {
      const file = await files.pickFile();
      if (file) {
        navigation.push('ImportPreview', {file});
      }
    }, t('transfer.files.chooseFailed'));

  return (
    <Screen
      title={t('transfer.files.title')}
      onBack={navigation.goBack}
      footer={<Button icon="download" label={t('transfer.files.choose')} onPress={pickFile} />}>
      <SectionLabel isFirst>{t('transfer.files.backUp')}</SectionLabel>
      <ExportCard />
      <SectionLabel>{t('transfer.files.importFrom')}</SectionLabel>
      <Notice text={t('transfer.files.previewHint')} />
      {SOURCES.map(source => (
        <ListRow
          key={source}
          title={t(`transfer.files.sources.${source}.name`)}
          value={t(`transfer.files.sources.${source}.extension`)}
          description={t(`transfer.files.sources.${source}.hint`)}
        />
      ))}
    </Screen>
  );
}
