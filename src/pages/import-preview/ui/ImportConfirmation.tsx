import {TEMPLATE_FILE_EXTENSION} from '@keychime/protocol';
import type {ParsedTemplateFile} from '../../../features/import-templates';
import {t} from '../../../shared/i18n';
import {Button, ButtonRow, Screen, SectionLabel, SwitchRow} from '../../../shared/ui';
import {useImportPlan} from '../model/useImportPlan';
import {EmptyPlan} from './EmptyPlan';
import {PlanOverview} from './PlanOverview';
import {TemplateDetails} from './TemplateDetails';

type Props = {fileName: string; parsedFile: ParsedTemplateFile; onClose(): void};

export function ImportConfirmation({fileName, parsedFile, onClose}: Props) {
  const {plan, conflictPolicy, setConflictPolicy, confirmImport, isImporting} = useImportPlan(
    parsedFile,
    onClose,
  );
  const {items, skippedEntries, conflictCount} = plan;
  const title = t('transfer.preview.title');

  if (items.length === 0) {
    return (
      <Screen
        title={title}
        onClose={onClose}
        isScrollable={false}
        footer={<Button label={t('common.done')} onPress={onClose} />}>
        <EmptyPlan fileName={fileName} skippedEntries={skippedEntries} />
      </Screen>
    );
  }

  const singleItem = items.length + skippedEntries.length === 1 ? items[0] : undefined;
  const origin = fileName.endsWith(TEMPLATE_FILE_EXTENSION) ? 'sentToYou' : 'inThisFile';
  const confirmLabel = singleItem
    ? t(`transfer.preview.${singleItem.replacedTemplate ? 'replaceOne' : 'addOne'}`)
    : t('transfer.preview.import', {count: items.length});
  const conflictSwitch = conflictCount > 0 && (
    <SwitchRow
      title={t('transfer.preview.replace', {count: conflictCount})}
      description={t('transfer.preview.replaceHint', {count: conflictCount})}
      isOn={conflictPolicy === 'replace'}
      onChange={isOn => setConflictPolicy(isOn ? 'replace' : 'keepBoth')}
    />
  );
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={confirmLabel} isBusy={isImporting} onPress={confirmImport} />
    </ButtonRow>
  );

  return (
    <Screen title={title} onClose={onClose} isScrollable={singleItem !== undefined} footer={footer}>
      {singleItem ? (
        <>
          <SectionLabel isFirst>{t(`transfer.preview.${origin}`)}</SectionLabel>
          <TemplateDetails item={singleItem}>{conflictSwitch}</TemplateDetails>
        </>
      ) : (
        <PlanOverview fileName={fileName} plan={plan} conflictSwitch={conflictSwitch} />
      )}
    </Screen>
  );
}
