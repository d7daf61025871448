import type {BlankDraft} from '@keychime/protocol';
import {memo} from 'react';
import {BlankRow} from '../../../entities/template';
import {t} from '../../../shared/i18n';
import {SectionLabel, Text} from '../../../shared/ui';

type Props = {blanks: BlankDraft[]; onEdit(blank: BlankDraft): void};

export const BlanksSection = memo(function BlanksSection({blanks, onEdit}: Props) {
  return (
    <>
      <SectionLabel>{t('editor.blanks')}</SectionLabel>
      {blanks.length === 0 && (
        <Text variant="metadata" color="textSecondary">
          {t('editor.noBlanks')}
        </Text>
      )}
      {blanks.map((blank, index) => (
        <BlankRow key={index} blank={blank} onPress={() => onEdit(blank)} />
      ))}
    </>
  );
});
