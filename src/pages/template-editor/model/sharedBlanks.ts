import {findUnusedKeyword, type ShareType, type TemplateDraft} from '@keychime/protocol';
import {t} from '../../../shared/i18n';
import {addBlank, createBlank, insertToken} from './draftEdits';

/** Returns a share type of `draft` whose content no blank would receive. */
export function findUnreceivedShareType({
  shareTypes,
  blanks,
}: TemplateDraft): ShareType | undefined {
  const sharedBlanks = blanks.filter(blank => blank.source === 'shared');
  const receivesImage = sharedBlanks.some(blank => blank.type === 'photo');
  const receivesText = sharedBlanks.some(blank => blank.type !== 'photo');
  return shareTypes.find(shareType => (shareType === 'image' ? !receivesImage : !receivesText));
}

export function addSharedBlank(draft: TemplateDraft, shareType: ShareType): TemplateDraft {
  const key = findUnusedKeyword(
    t(`editor.sharedKeys.${shareType}`),
    new Set(draft.blanks.map(blank => blank.key)),
  );
  const type = shareType === 'image' ? 'photo' : 'text';
  return insertToken(addBlank(draft, {...createBlank(key), type, source: 'shared'}), key);
}
