import {SHARE_TYPES, type ShareType} from '@keychime/protocol';
import {memo} from 'react';
import {t} from '../../../shared/i18n';
import {Chip, ChipGroup, Notice, SectionLabel, Stack} from '../../../shared/ui';
import {addSharedBlank} from '../model/sharedBlanks';
import type {TemplateForm} from '../model/useTemplateForm';

type Props = Pick<TemplateForm, 'setDraft' | 'updateDraft'> & {
  shareTypes: ShareType[];
  /** A selected type whose content no blank would receive. */
  unreceivedType?: ShareType;
};

export const ShareTypesSection = memo(function ShareTypesSection({
  shareTypes,
  unreceivedType,
  setDraft,
  updateDraft,
}: Props) {
  function toggleShareType(shareType: ShareType) {
    const otherTypes = shareTypes.filter(type => type !== shareType);
    updateDraft({
      shareTypes: shareTypes.includes(shareType) ? otherTypes : [...otherTypes, shareType],
    });
  }

  return (
    <>
      <SectionLabel>{t('editor.shareTypes')}</SectionLabel>
      <Stack gap="xs">
        <ChipGroup>
          {SHARE_TYPES.map(shareType => (
            <Chip
              key={shareType}
              role="checkbox"
              label={t(`editor.shareTypeNames.${shareType}`)}
              isSelected={shareTypes.includes(shareType)}
              onPress={() => toggleShareType(shareType)}
            />
          ))}
        </ChipGroup>
        {unreceivedType && (
          <>
            <Notice text={t('editor.noSharedBlank')} />
            <ChipGroup>
              <Chip
                icon="plus"
                label={t('editor.addSharedBlank')}
                onPress={() => setDraft(draft => addSharedBlank(draft, unreceivedType))}
              />
            </ChipGroup>
          </>
        )}
      </Stack>
    </>
  );
});
