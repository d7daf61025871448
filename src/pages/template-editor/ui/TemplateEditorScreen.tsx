import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useStackScreenOptions, type ScreenProps} from '../../../shared/navigation';
import type {EditorParamList} from '../model/editorRoutes';
import {TemplateFormProvider} from '../model/TemplateFormContext';
import {BlankScreen} from './BlankScreen';
import {TemplateFormScreen} from './TemplateFormScreen';

const Stack = createNativeStackNavigator<EditorParamList>();

export function TemplateEditorScreen({route}: ScreenProps<'TemplateEditor'>) {
  const screenOptions = useStackScreenOptions();
  return (
    <TemplateFormProvider {...route.params}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
        <Stack.Screen name="Blank" component={BlankScreen} />
      </Stack.Navigator>
    </TemplateFormProvider>
  );
}
