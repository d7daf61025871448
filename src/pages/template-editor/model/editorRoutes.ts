import type {BlankDraft} from '@keychime/protocol';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type EditorParamList = {
  TemplateForm: undefined;
  /** Without `blank`, a new blank is created and its token is inserted at the cursor. */
  Blank: {blank?: BlankDraft};
};

export type EditorScreenProps<Name extends keyof EditorParamList> = NativeStackScreenProps<
  EditorParamList,
  Name
>;
