import type {ShareType} from '@keychime/protocol';
import type {SharedContent} from '../../../shared/services';

/** Returns the share types that accept `content`, the most specific first. */
export function getShareTypes({text = '', imageUri}: SharedContent): [ShareType, ...ShareType[]] {
  if (imageUri) {
    return ['image'];
  }
  if (/^[a-z][a-z\d+.-]*:\/\/\S+$/i.test(text.trim())) {
    return ['link'];
  }
  // Many apps share a link together with a page title.
  return /https?:\/\/\S/i.test(text) ? ['link', 'text'] : ['text'];
}
