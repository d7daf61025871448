import type {TemplateDraft} from '@keychime/protocol';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {registerApp, startApp} from '../../src/app';
import {updateSettings} from '../../src/entities/settings';
import {addTemplates} from '../../src/entities/template';
import {createFakeState} from '../fakes/fakeState';
import {loadSampleCalendar} from '../sample-data/sampleCalendar';
import {loadSampleTemplates} from '../sample-data/sampleTemplates';
import {createBrowserServices} from './createBrowserServices';

async function resetPreview(): Promise<void> {
  for (const {name = ''} of await indexedDB.databases()) {
    await createAsyncStorage(name).clear();
  }
  localStorage.clear();
  location.reload();
}

/** Registers the app on fake services and returns the controls for DevToolsPanel and Playwright. */
export function createPreview() {
  const services = createBrowserServices();
  const store = registerApp(services);

  return {
    services,
    store,
    resetPreview,
    fontScale: createFakeState(localStorage, 'fontScale', 1),
    async skipOnboarding() {
      await store.dispatch(startApp());
      await store.dispatch(updateSettings({isOnboardingComplete: true}));
    },
    async addTemplates(drafts: TemplateDraft[]) {
      await store.dispatch(addTemplates(drafts));
    },
    async loadSampleData() {
      await store.dispatch(startApp());
      await loadSampleTemplates(store);
      await loadSampleCalendar(services, store);
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

declare global {
  interface Window {
    preview: Preview;
  }
}
