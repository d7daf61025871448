import type {ShareType} from '@keychime/protocol';
import {createContext, use, type ReactNode} from 'react';
import {useTemplateForm, type TemplateForm} from './useTemplateForm';

const TemplateFormContext = createContext<TemplateForm | null>(null);

type Props = {templateId?: string; shareType?: ShareType; children: ReactNode};

/** Holds the form for the editor's screens. A keystroke does not render `children` again. */
export function TemplateFormProvider({templateId, shareType, children}: Props) {
  const form = useTemplateForm(templateId, shareType);
  return <TemplateFormContext value={form}>{children}</TemplateFormContext>;
}

export function useTemplateFormContext(): TemplateForm {
  const form = use(TemplateFormContext);
  if (!form) {
    throw new Error('useTemplateFormContext requires a TemplateFormProvider');
  }
  return form;
}
