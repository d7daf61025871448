import {act} from '@testing-library/react-native';
import {runBackgroundTask} from '../src/app';
import {renderApp} from './renderApp';
import {pressControl} from './screenActions';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Resolves after the probes, syncs and pass checks that a screen has started. */
export async function waitUntilIdle({store}: TestApp) {
  await act(() => store.dispatch(runBackgroundTask()));
}

export async function openDesktopTab(app: TestApp) {
  await renderApp(app);
  await pressControl('Desktop', 'tab');
  await waitUntilIdle(app);
}
