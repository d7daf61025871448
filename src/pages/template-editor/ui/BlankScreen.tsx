import {getTokenKeys, type BlankDraft} from '@keychime/protocol';
import {addBlank, removeBlank, replaceBlank} from '../model/draftEdits';
import type {EditorScreenProps} from '../model/editorRoutes';
import {useTemplateFormContext} from '../model/TemplateFormContext';
import {BlankEditor} from './BlankEditor';

export function BlankScreen({route}: EditorScreenProps<'Blank'>) {
  const {blank} = route.params;
  const {draft, setDraft, insertTokenAtCursor} = useTemplateFormContext();

  function applyBlank(editedBlank: BlankDraft) {
    if (blank) {
      setDraft(replaceBlank(draft, blank.key, editedBlank));
      return;
    }
    setDraft(addBlank(draft, editedBlank));
    if (!getTokenKeys(draft.body).includes(editedBlank.key)) {
      insertTokenAtCursor(editedBlank.key);
    }
  }

  return (
    <BlankEditor
      blank={blank}
      existingKeys={draft.blanks.map(({key}) => key)}
      onSubmit={applyBlank}
      onRemove={key => setDraft(removeBlank(draft, key))}
    />
  );
}
