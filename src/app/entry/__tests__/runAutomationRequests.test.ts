import {loadSampleTemplates} from '../../../../dev/sample-data/sampleTemplates';
import {createTestServices} from '../../../../test/renderApp';
import {selectPauses} from '../../../entities/alarm';
import {readAutomationToken, setAutomationEnabled} from '../../../features/authorize-automation';
import {runBackgroundTask} from '../../model/backgroundTask';
import {createStore} from '../../model/createStore';

const PAUSE_URL = 'keychime://pause?period=hour';

/** Returns an app that has not started yet, as when a broadcast wakes the process. */
async function createAutomatedApp() {
  const services = createTestServices();
  const store = createStore(services);
  await store.dispatch(setAutomationEnabled(true));
  const validToken = (await store.dispatch(readAutomationToken())) ?? '';
  return {
    services,
    store,
    notifications: services.notifications.shownNotifications,
    queueRequest: (url: string, token = validToken) =>
      services.nativeEvents.queueEvent({type: 'automationRequested', url, token}),
  };
}

it('pauses alarms in the background task with a valid token', async () => {
  const {store, services, queueRequest} = await createAutomatedApp();
  queueRequest(PAUSE_URL);

  await store.dispatch(runBackgroundTask());

  expect(selectPauses(store.getState())).toMatchObject([{until: Date.parse('2027-01-11T10:00Z')}]);
  expect(await services.nativeEvents.getPendingEvents()).toEqual([]);
});

it.each(['', 'other-token'])('refuses a pause with the token %j', async token => {
  const {store, notifications, queueRequest} = await createAutomatedApp();
  queueRequest(PAUSE_URL, token);

  await store.dispatch(runBackgroundTask());

  expect(selectPauses(store.getState())).toEqual([]);
  expect(notifications).toMatchObject([{body: expect.stringContaining('token is wrong')}]);
});

it('refuses a token from before automation was disabled and enabled again', async () => {
  const {store, queueRequest} = await createAutomatedApp();
  await store.dispatch(setAutomationEnabled(false));
  await store.dispatch(setAutomationEnabled(true));
  queueRequest(PAUSE_URL);

  await store.dispatch(runBackgroundTask());

  expect(selectPauses(store.getState())).toEqual([]);
});

it.each([
  ['keychime://agenda', {url: 'keychime://agenda'}],
  ['keychime://unknown', {body: expect.stringContaining('does not know this link')}],
  ['keychime://run?name=Absent', {body: 'No template is called “Absent”.'}],
  ['keychime://pause?period=nextEvent', {body: 'There is no upcoming event to pause.'}],
])(
  'shows one notification for %s across concurrent background tasks',
  async (url, expectedNotification) => {
    const {store, notifications, queueRequest} = await createAutomatedApp();
    queueRequest(url);

    await Promise.all([store.dispatch(runBackgroundTask()), store.dispatch(runBackgroundTask())]);

    expect(notifications).toMatchObject([expectedNotification]);
  },
);

it('refuses a desktop action that was requested six minutes earlier', async () => {
  const {store, services, notifications, queueRequest} = await createAutomatedApp();
  await loadSampleTemplates(store);
  queueRequest('keychime://run?name=Clock+in');
  services.clock.advanceTime(6 * 60_000);

  await store.dispatch(runBackgroundTask());

  expect(notifications).toMatchObject([{body: expect.stringContaining('five minutes late')}]);
});

it('leaves an event that needs a screen queued in the background task', async () => {
  const {store, services} = await createAutomatedApp();
  services.nativeEvents.queueEvent({type: 'linkOpened', url: PAUSE_URL});

  await store.dispatch(runBackgroundTask());

  expect(await services.nativeEvents.getPendingEvents()).toMatchObject([{type: 'linkOpened'}]);
});
