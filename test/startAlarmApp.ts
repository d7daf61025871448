import {act, fireEvent, screen} from '@testing-library/react-native';
import type {EventDraft} from '../dev/fakes/alarms/calendarFactories';
import {createMemoryStateStorage} from '../dev/fakes/fakeState';
import {createMemoryStorage} from '../dev/fakes/storage';
import {runBackgroundTask} from '../src/app';
import type {KeyValueStorage} from '../src/shared/services';
import {parseTime} from './alarmFixtures';
import {createTestServices, renderApp, startTestApp} from './renderApp';

/** Returns a function that starts a new process on the same phone each time it is called. */
function createPhone() {
  const stateStorage = createMemoryStateStorage();
  const databases: Record<string, KeyValueStorage> = {};
  const openDatabase = (name: string) => (databases[name] ??= createMemoryStorage());

  return async function startProcess() {
    const {services, store} = await startTestApp(createTestServices({stateStorage, openDatabase}));
    const runTask = () => store.dispatch(runBackgroundTask());
    return {
      services,
      store,
      runTask,
      advanceClockTo(time: string) {
        services.clock.setNow(parseTime(time));
        return runTask();
      },
    };
  };
}

/** Starts the app at 09:00 with every alarm permission, and sets the alarms of `events`. */
export async function startAlarmApp(events: EventDraft[]) {
  const startProcess = createPhone();
  const app = await startProcess();
  for (const name of ['calendar', 'alarms', 'notifications'] as const) {
    app.services.permissions.setStatus(name, 'granted');
  }
  app.services.calendar.putEvents(events);
  await app.runTask();
  return {...app, startProcess};
}

/** Like `startAlarmApp`, and renders the Alarms tab. */
export async function renderAlarmApp(events: EventDraft[]) {
  const app = await startAlarmApp(events);
  await renderApp(app);
  await fireEvent.press(screen.getByRole('tab', {name: 'Alarms'}));
  await act(app.runTask);
  return app;
}
