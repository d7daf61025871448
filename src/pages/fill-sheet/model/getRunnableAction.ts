import type {TemplateDraft} from '@keychime/protocol';
import type {RootStackParamList} from '../../../shared/navigation';

/** Returns the desktop action that the sheet may offer. Event data never leaves the phone. */
export function getRunnableAction(
  {isAction, desktopAction}: TemplateDraft,
  origin: RootStackParamList['FillSheet']['origin'],
): string | undefined {
  return isAction && origin !== 'event' ? desktopAction : undefined;
}
