import {render, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../dev/fakes/createFakeServices';
import {createMemoryStateStorage} from '../dev/fakes/fakeState';
import {createMemoryStorage} from '../dev/fakes/storage';
import {App, createStore, startApp, type AppStore} from '../src/app';
import {updateSettings} from '../src/entities/settings';
import type {PlatformViews} from '../src/shared/services';

/** Each picker is a text input, so a test picks a value with `fireEvent.changeText`. */
const views: PlatformViews = {
  DateTimePicker: ({mode, onConfirm}) => (
    <TextInput aria-label={`Pick a ${mode}`} onChangeText={onConfirm} />
  ),
  QrScanner: ({onScan}) => <TextInput aria-label="Camera" onChangeText={onScan} />,
  HighlightedTextInput: ({spans, ...props}) => (
    <TextInput {...props} value={spans.map(({text}) => text).join('')} />
  ),
};

/** Returns a fresh phone with no backend, whose clock is fixed at 09:00 UTC on 11 January 2027. */
export function createTestServices(options: Partial<FakeServicesOptions> = {}): FakeServices {
  return createFakeServices({
    stateStorage: createMemoryStateStorage(),
    getSystemTime: () => Date.parse('2027-01-11T09:00Z'),
    regionalSettings: {locale: 'en-GB', timeZone: 'Europe/London', is24HourClock: true},
    openDatabase: createMemoryStorage,
    http: {backendUrl: null, fetch},
    views,
    ...options,
  });
}

/** Starts the real store without a window. Calling it again with the same services is a restart. */
export async function startTestApp(services = createTestServices()) {
  const store = createStore(services);
  await store.dispatch(startApp());
  return {services, store};
}

/** Renders the real navigation on the Templates tab. */
export async function renderApp(app?: {services: FakeServices; store: AppStore}) {
  const {services, store} = app ?? (await startTestApp());
  await store.dispatch(updateSettings({isOnboardingComplete: true}));
  await render(<App services={services} store={store} />);
  await screen.findByRole('tab', {name: 'Templates', includeHiddenElements: true});
  return {services, store};
}
