import type {Template} from '@keychime/protocol';
import {createAction, type Reducer} from '@reduxjs/toolkit';
import type {DeletedTemplate, TemplateHistory} from './templateRecords';

/** Every map is keyed by template id. */
type TemplatesState = {
  /** Includes tombstones. */
  records: ReadonlyMap<string, Template>;
  deletedTemplates: ReadonlyMap<string, DeletedTemplate>;
  histories: ReadonlyMap<string, TemplateHistory>;
};

export type StoredRecords = {
  templates: Template[];
  deletedTemplates: DeletedTemplate[];
  histories: TemplateHistory[];
};

export const recordsStored = createAction<StoredRecords>('templates/recordsStored');
export const deletedTemplatesErased = createAction<string[]>('templates/deletedTemplatesErased');

const INITIAL_STATE: TemplatesState = {
  records: new Map(),
  deletedTemplates: new Map(),
  histories: new Map(),
};

function upsertValues<Value>(
  map: ReadonlyMap<string, Value>,
  values: Value[],
  getId: (value: Value) => string,
) {
  const result = new Map(map);
  values.forEach(value => result.set(getId(value), value));
  return result;
}

function omitKeys<Value>(map: ReadonlyMap<string, Value>, keys: string[]) {
  const result = new Map(map);
  keys.forEach(key => result.delete(key));
  return result;
}

// Not a createSlice reducer: Immer would traverse and freeze every template at start-up.
export const templatesReducer: Reducer<TemplatesState> = (state = INITIAL_STATE, action) => {
  if (recordsStored.match(action)) {
    const {templates, deletedTemplates, histories} = action.payload;
    return {
      records: upsertValues(state.records, templates, ({id}) => id),
      deletedTemplates: upsertValues(
        state.deletedTemplates,
        deletedTemplates,
        ({template}) => template.id,
      ),
      histories: upsertValues(state.histories, histories, ({templateId}) => templateId),
    };
  }
  if (deletedTemplatesErased.match(action)) {
    return {
      records: state.records,
      deletedTemplates: omitKeys(state.deletedTemplates, action.payload),
      histories: omitKeys(state.histories, action.payload),
    };
  }
  return state;
};
