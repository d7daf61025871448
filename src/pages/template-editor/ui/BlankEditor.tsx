import {BLANK_TYPES, type BlankDraft, type BlankType} from '@keychime/protocol';
import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {SOURCES_BY_TYPE} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {useRegionalSettings} from '../../../shared/lib';
import {useAppNavigation, useConfirmedExit} from '../../../shared/navigation';
import {
  Button,
  Chip,
  ChipGroup,
  IconButton,
  Notice,
  Screen,
  SectionLabel,
  Stack,
  TextField,
  UnsavedChangesGuard,
} from '../../../shared/ui';
import {toBlankDraft, toBlankForm, validateBlankForm, type BlankForm} from '../model/blankForm';
import {createBlank} from '../model/draftEdits';
import {BlankDetails} from './BlankDetails';

type Props = {
  /** Undefined for a new blank. */
  blank?: BlankDraft;
  existingKeys: string[];
  onSubmit(blank: BlankDraft): void;
  onRemove(key: string): void;
};

export function BlankEditor({blank, existingKeys, onSubmit, onRemove}: Props) {
  const navigation = useAppNavigation();
  const {locale} = useRegionalSettings();
  const {isExiting, exitScreen} = useConfirmedExit();
  const [initialForm] = useState(() => toBlankForm(blank ?? createBlank(''), locale));
  const [form, setForm] = useState(initialForm);
  const [showsErrors, setShowsErrors] = useState(false);

  const otherKeys = existingKeys.filter(key => key !== blank?.key);
  const errors = validateBlankForm(form, otherKeys, locale);
  const hasErrors = Object.values(errors).some(Boolean);
  const visibleErrors = showsErrors ? errors : {};
  const updateForm = (changes: Partial<BlankForm>) =>
    setForm(current => ({...current, ...changes}));

  function selectType(type: BlankType) {
    updateForm({type, source: SOURCES_BY_TYPE[type].includes(form.source) ? form.source : 'none'});
  }

  function submitForm() {
    setShowsErrors(hasErrors);
    if (!hasErrors) {
      onSubmit(toBlankDraft(form, locale));
      exitScreen();
    }
  }

  function removeAndExit(key: string) {
    onRemove(key);
    exitScreen();
  }

  return (
    <Screen
      title={t('editor.blank.title')}
      onBack={navigation.goBack}
      actions={
        blank && (
          <IconButton
            icon="trash"
            label={t('editor.blank.remove')}
            onPress={() => removeAndExit(blank.key)}
          />
        )
      }
      footer={
        <>
          {showsErrors && hasErrors && <Notice isError text={t('editor.notSaved')} />}
          <Button label={t('common.done')} onPress={submitForm} />
        </>
      }>
      <Stack>
        <TextField
          label={t('editor.blank.key')}
          hint={t('editor.blank.keyHint')}
          error={visibleErrors.key}
          autoFocus={!blank}
          autoCapitalize="none"
          value={form.key}
          onChangeText={key => updateForm({key})}
        />
        <TextField
          label={t('editor.blank.label')}
          hint={t('editor.blank.optional')}
          placeholder={t('editor.blank.labelPlaceholder')}
          value={form.label}
          onChangeText={label => updateForm({label})}
        />
      </Stack>

      <SectionLabel>{t('editor.blank.type')}</SectionLabel>
      <ChipGroup>
        {BLANK_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            label={t(`templates.blankTypes.${type}`)}
            isSelected={form.type === type}
            onPress={() => selectType(type)}
          />
        ))}
      </ChipGroup>

      {SOURCES_BY_TYPE[form.type].length > 1 && (
        <>
          <SectionLabel>{t('editor.blank.source')}</SectionLabel>
          <ChipGroup>
            {SOURCES_BY_TYPE[form.type].map(source => (
              <Chip
                key={source}
                role="radio"
                label={t(`editor.blank.sources.${source}`)}
                isSelected={form.source === source}
                onPress={() => updateForm({source})}
              />
            ))}
          </ChipGroup>
        </>
      )}

      <SectionLabel>{t('editor.blank.details')}</SectionLabel>
      <BlankDetails form={form} errors={visibleErrors} onChange={updateForm} />
      <UnsavedChangesGuard hasChanges={!isExiting && !shallowEqual(form, initialForm)} />
    </Screen>
  );
}
