import {StyleSheet, View} from 'react-native';
import {selectActionNames} from '../../../entities/desktop';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import {Chip, ChipGroup, Notice, Stack, SwitchRow, TextField} from '../../../shared/ui';
import type {TemplateForm} from '../model/useTemplateForm';
import {IssueList} from './IssueList';

/** Offers the actions of the paired desktops. Without a desktop the name is typed. */
function ActionField({value, onChange}: {value: string; onChange(actionName: string): void}) {
  const actionNames = useAppSelector(selectActionNames);
  if (actionNames.length === 0) {
    return (
      <>
        <TextField label={t('editor.desktopAction')} value={value} onChangeText={onChange} />
        <Notice text={t('desktop.action.unpairedHint')} />
      </>
    );
  }
  const isUnknown = value !== '' && !actionNames.includes(value);
  return (
    <>
      <View role="radiogroup" aria-label={t('editor.desktopAction')}>
        <ChipGroup>
          {(isUnknown ? [...actionNames, value] : actionNames).map(name => (
            <Chip
              key={name}
              role="radio"
              label={name}
              isSelected={name === value}
              onPress={() => onChange(name)}
            />
          ))}
        </ChipGroup>
      </View>
      {isUnknown && <Notice icon="warning-box" text={t('desktop.action.unknownInEditor')} />}
    </>
  );
}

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
        <ActionField
          value={draft.desktopAction ?? ''}
          onChange={desktopAction => updateDraft({desktopAction})}
        />
      )}
      <IssueList form={form} field="action" />
    </Stack>
  );
}

const styles = StyleSheet.create({section: {marginTop: spacing.md}});
