import type {TemplateDraft} from '@keychime/protocol';
import type {AppStore} from '../src/app';
import {addTemplates, selectTemplates} from '../src/entities/template';
import {createTestServices, startTestApp} from './renderApp';
import {buildDraft} from './templateBuilders';

/** Starts the app with one template for each entry of `drafts`. `templates` is in display order. */
export async function startWithTemplates(
  drafts: Partial<TemplateDraft>[],
  services = createTestServices(),
) {
  const {store} = await startTestApp(services);
  await store.dispatch(addTemplates(drafts.map(buildDraft)));
  return {services, store, templates: selectTemplates(store.getState())};
}

export function getTitles(store: AppStore): string[] {
  return selectTemplates(store.getState()).map(({title}) => title);
}
