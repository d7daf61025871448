import {StyleSheet} from 'react-native';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Stack, SwitchRow, TextField} from '../../../shared/ui';
import type {TemplateForm} from '../model/useTemplateForm';
import {IssueList} from './IssueList';

export function ActionSection({form}: {form: TemplateForm}) {
  const {draft, updateDraft} = form;
  return (
    <Stack gap="xs" style={styles.section}>
      <SwitchRow
        icon="zap"
        title={t('editor.runOnDesktop')}
        isOn={draft.isAction}
        onChange={isAction => updateDraft({isAction})}
      />
      {draft.isAction && (
        <TextField
          label={t('editor.desktopAction')}
          value={draft.desktopAction ?? ''}
          onChangeText={desktopAction => updateDraft({desktopAction})}
        />
      )}
      <IssueList form={form} field="action" />
    </Stack>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.md}});
