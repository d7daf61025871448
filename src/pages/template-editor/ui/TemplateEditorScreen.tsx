import {getTokenKeys, type BlankDraft} from '@keychime/protocol';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useStackScreenOptions, type ScreenProps} from '../../../shared/navigation';
import {addBlank, removeBlank, replaceBlank} from '../model/draftEdits';
import {useTemplateForm} from '../model/useTemplateForm';
import {BlankEditor} from './BlankEditor';
import {TemplateFormScreen} from './TemplateFormScreen';

/** Without `blank`, a new blank is created and its token is inserted at the cursor. */
type BlankParams = {blank?: BlankDraft};

const Stack = createNativeStackNavigator<{TemplateForm: undefined; Blank: BlankParams}>();

export function TemplateEditorScreen({route}: ScreenProps<'TemplateEditor'>) {
  const screenOptions = useStackScreenOptions();
  const form = useTemplateForm(route.params?.templateId, route.params?.shareType);
  const {draft, setDraft} = form;

  function applyBlank(editedBlank: BlankDraft, {blank}: BlankParams) {
    if (blank) {
      setDraft(replaceBlank(draft, blank.key, editedBlank));
      return;
    }
    setDraft(addBlank(draft, editedBlank));
    if (!getTokenKeys(draft.body).includes(editedBlank.key)) {
      form.insertTokenAtCursor(editedBlank.key);
    }
  }

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="TemplateForm">
        {({navigation}) => (
          <TemplateFormScreen
            form={form}
            onEditBlank={blank => navigation.navigate('Blank', {blank})}
            onCreateBlank={() => navigation.navigate('Blank', {})}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Blank">
        {({route: {params}}) => (
          <BlankEditor
            blank={params.blank}
            existingKeys={draft.blanks.map(({key}) => key)}
            onSubmit={editedBlank => applyBlank(editedBlank, params)}
            onRemove={key => setDraft(removeBlank(draft, key))}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
