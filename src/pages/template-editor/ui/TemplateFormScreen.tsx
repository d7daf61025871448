import {MAX_TITLE_LENGTH, type BlankDraft} from '@keychime/protocol';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {DeleteTemplateDialog} from '../../../features/delete-template';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useConfirmedExit} from '../../../shared/navigation';
import {
  Button,
  FieldRow,
  IconButton,
  Notice,
  Screen,
  Stack,
  TextField,
  UnsavedChangesGuard,
  useErrorReporting,
  useSnackbar,
} from '../../../shared/ui';
import type {EditorScreenProps} from '../model/editorRoutes';
import {findUnreceivedShareType} from '../model/sharedBlanks';
import {useTemplateFormContext} from '../model/TemplateFormContext';
import {ActionSection} from './ActionSection';
import {BlanksSection} from './BlanksSection';
import {BodyField} from './BodyField';
import {getFieldIssues, IssueList} from './IssueList';
import {ShareTypesSection} from './ShareTypesSection';
import {VersionsSection} from './VersionsSection';

export function TemplateFormScreen({navigation}: EditorScreenProps<'TemplateForm'>) {
  const form = useTemplateFormContext();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();
  const {isExiting, exitScreen} = useConfirmedExit();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const {draft, storedTemplate, updateDraft, setDraft} = form;
  const openBlank = useCallback(
    (blank?: BlankDraft) => navigation.navigate('Blank', {blank}),
    [navigation],
  );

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
        <BodyField form={form} onCreateBlank={() => openBlank()} />
      </Stack>

      <BlanksSection blanks={draft.blanks} onEdit={openBlank} />
      <IssueList form={form} field="blanks" />

      <ShareTypesSection
        shareTypes={draft.shareTypes}
        unreceivedType={findUnreceivedShareType(draft)}
        setDraft={setDraft}
        updateDraft={updateDraft}
      />
      <Stack gap="xs" style={styles.action}>
        <ActionSection
          isAction={draft.isAction}
          desktopAction={draft.desktopAction}
          updateDraft={updateDraft}
        />
        <IssueList form={form} field="action" />
      </Stack>
      {storedTemplate && <VersionsSection templateId={storedTemplate.id} onLoad={setDraft} />}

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

const styles = StyleSheet.create({action: {marginTop: spacing.md}});
