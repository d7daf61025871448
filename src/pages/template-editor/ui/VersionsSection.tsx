import {toTemplateDraft, type Template, type TemplateDraft} from '@keychime/protocol';
import {memo} from 'react';
import {selectReplacedVersions, TemplateSummary} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {
  formatDate,
  formatTime,
  toLocalDate,
  useAppSelector,
  useRegionalSettings,
} from '../../../shared/lib';
import {Notice, RowPressable, SectionLabel, Text, useSnackbar} from '../../../shared/ui';

type Props = {templateId: string; onLoad(draft: TemplateDraft): void};

export const VersionsSection = memo(function VersionsSection({templateId, onLoad}: Props) {
  const showMessage = useSnackbar();
  const regionalSettings = useRegionalSettings();
  const versions = useAppSelector(state => selectReplacedVersions(state, templateId));
  if (versions.length === 0) {
    return null;
  }

  function formatEditTime(instant: number): string {
    const date = toLocalDate(instant, regionalSettings.timeZone);
    return `${formatDate(date, regionalSettings.locale, {dateStyle: 'medium'})} · ${formatTime(instant, regionalSettings)}`;
  }

  function loadVersion(version: Template) {
    onLoad(toTemplateDraft(version));
    showMessage({text: t('editor.versions.loaded')});
  }

  return (
    <>
      <SectionLabel>{t('editor.versions.title')}</SectionLabel>
      <Text variant="metadata" color="textSecondary">
        {t('editor.versions.description')}
      </Text>
      {versions.map((version, index) => (
        <RowPressable key={index} onPress={() => loadVersion(version)}>
          <TemplateSummary template={version}>
            <Notice icon="clock" text={formatEditTime(version.updatedAt)} />
          </TemplateSummary>
        </RowPressable>
      ))}
    </>
  );
});
