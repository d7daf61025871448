import {MAX_TITLE_LENGTH, type BlankDraft} from '@keychime/protocol';
import {useState} from 'react';
import {BlankRow} from '../../../entities/template';
import {DeleteTemplateDialog} from '../../../features/delete-template';
import {t} from '../../../shared/i18n';
import {useAppNavigation, useConfirmedExit} from '../../../shared/navigation';
import {
  Button,
  FieldRow,
  IconButton,
  Notice,
  Screen,
  SectionLabel,
  Stack,
  Text,
  TextField,
  UnsavedChangesGuard,
  useErrorReporting,
  useSnackbar,
} from '../../../shared/ui';
import type {TemplateForm} from '../model/useTemplateForm';
import {ActionSection} from './ActionSection';
import {BodyField} from './BodyField';
import {getFieldIssues, IssueList} from './IssueList';
import {ShareTypesSection} from './ShareTypesSection';
import {VersionsSection} from './VersionsSection';

type Props = {
  form: TemplateForm;
  onEditBlank(blank: BlankDraft): void;
  onCreateBlank(): void;
};

export function TemplateFormScreen({form, onEditBlank, onCreateBlank}: Props) {
  const navigation = useAppNavigation();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();
  const {isExiting, exitScreen} = useConfirmedExit();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const {draft, storedTemplate, updateDraft} = form;

  async function saveTemplate() {
    setIsSaving(true);
    const isValid = await form.submitForm().finally(() => setIsSaving(false));
    if (isValid) {
      showMessage({text: t('editor.saved')});
      exitScreen();
    }
  }

  return (
    <Screen
      title={t(storedTemplate ? 'editor.editTitle' : 'editor.newTitle')}
      onBack={navigation.goBack}
      actions={
        storedTemplate && (
          <IconButton
            icon="trash"
            label={t('editor.deleteTemplate')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          {form.isSaveBlocked && <Notice isError text={t('editor.notSaved')} />}
          <Button
            label={t('common.save')}
            isBusy={isSaving || isExiting}
            onPress={() => runOperation(saveTemplate)}
          />
        </>
      }>
      <Stack>
        <FieldRow weights={[2, 1]}>
          <TextField
            label={t('editor.title')}
            hint={`${draft.title.length}/${MAX_TITLE_LENGTH}`}
            isInvalid={getFieldIssues(form, 'title').length > 0}
            value={draft.title}
            onChangeText={title => updateDraft({title})}
          />
          <TextField
            label={t('editor.keyword')}
            placeholder={t('editor.keywordPlaceholder')}
            isInvalid={getFieldIssues(form, 'keyword').length > 0}
            autoCapitalize="none"
            autoCorrect={false}
            value={draft.keyword ?? ''}
            onChangeText={keyword => updateDraft({keyword})}
          />
        </FieldRow>
        <IssueList form={form} field="title" />
        <IssueList form={form} field="keyword" />
        <BodyField form={form} onCreateBlank={onCreateBlank} />
      </Stack>

      <SectionLabel>{t('editor.blanks')}</SectionLabel>
      {draft.blanks.length === 0 && (
        <Text variant="metadata" color="textSecondary">
          {t('editor.noBlanks')}
        </Text>
      )}
      {draft.blanks.map((blank, index) => (
        <BlankRow key={index} blank={blank} onPress={() => onEditBlank(blank)} />
      ))}
      <IssueList form={form} field="blanks" />

      <ShareTypesSection form={form} />
      <ActionSection form={form} />
      {storedTemplate && <VersionsSection templateId={storedTemplate.id} onLoad={form.setDraft} />}

      <UnsavedChangesGuard hasChanges={form.hasChanges && !isExiting} />
      {isConfirmingDeletion && storedTemplate && (
        <DeleteTemplateDialog
          template={storedTemplate}
          onDeleted={exitScreen}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
