import {waitFor} from '@testing-library/react-native';
import {millisecondsInHour} from 'date-fns/constants';
import {
  findRegistration,
  startPassApp,
  startWithDesktop,
  type PassApp,
} from '../../../../test/passes/startPassApp';
import {selectCalendars, setCalendarEnabled} from '../../../entities/calendar';
import {pairDesktop, unpairDesktop} from '../../../entities/desktop';
import {updateSettings} from '../../../entities/settings';
import {selectWakeState} from '../wakeSlice';

const getAddress = ({store}: Pick<PassApp, 'store'>) =>
  selectWakeState(store.getState()).address ?? '';

const getWakeMethods = ({services}: Pick<PassApp, 'services'>) =>
  services.http.attemptedRequests
    .filter(({url}) => url.includes('/wake/'))
    .map(({init}) => init?.method);

/** The first wake-up reads the calendars, and the second waits for the resulting registration. */
async function enableCalendars(app: PassApp) {
  app.services.permissions.setStatus('calendar', 'granted');
  await app.runTask();
  await app.runTask();
}

async function startWithCalendars() {
  const app = await startPassApp();
  await enableCalendars(app);
  return app;
}

describe('registration', () => {
  it('sends no request without a calendar or a desktop', async () => {
    const app = await startPassApp();

    await app.runTask();

    expect(app.services.http.attemptedRequests).toEqual([]);
  });

  it('creates no address in a build without a backend', async () => {
    const app = await startWithDesktop({}, {hasBackend: false});

    expect(selectWakeState(app.store.getState()).address).toBeNull();
  });

  it('registers a free, unpaired phone once a calendar is enabled', async () => {
    const app = await startPassApp();
    app.services.permissions.setStatus('calendar', 'granted');

    await app.runTask();

    await waitFor(async () =>
      expect(await findRegistration(getAddress(app))).toEqual({mode: 'background'}),
    );
  });

  it('includes the APNs device token on iOS', async () => {
    const app = await startPassApp();
    app.services.device.platformState.setValue('ios');

    await enableCalendars(app);

    expect(await findRegistration(getAddress(app))).toEqual({
      mode: 'background',
      apnsDeviceToken: '0f'.repeat(32),
    });
  });

  it('registers again when the APNs device token changes', async () => {
    const app = await startWithCalendars();
    const apnsDeviceToken = 'ab'.repeat(32);
    jest.spyOn(app.services.push, 'getDeviceToken').mockResolvedValue(apnsDeviceToken);

    await app.runTask();

    expect(await findRegistration(getAddress(app))).toMatchObject({apnsDeviceToken});
  });

  it('sends no registration while APNs gives no device token', async () => {
    const app = await startPassApp();
    jest.spyOn(app.services.push, 'getDeviceToken').mockRejectedValue(new Error('Timeout'));

    await enableCalendars(app);

    expect(getWakeMethods(app)).toEqual([]);
  });

  it.each([
    [23, ['PUT']],
    [24, ['PUT', 'PUT']],
    [-24, ['PUT', 'PUT']],
  ])('after a clock change of %i hours has sent %j', async (hourCount, expectedMethods) => {
    const app = await startWithCalendars();
    app.services.clock.advanceTime(hourCount * millisecondsInHour);

    await app.runTask();

    expect(getWakeMethods(app)).toEqual(expectedMethods);
  });

  it('retries a failed registration at a wake-up in a new process', async () => {
    const app = await startPassApp();
    app.backendState.isRunning = false;
    await enableCalendars(app);
    app.backendState.isRunning = true;

    await (await app.startProcess()).runTask();

    expect(await findRegistration(getAddress(app))).toEqual({mode: 'background'});
  });

  it('sends no request after a restart, when the calendars are not read yet', async () => {
    const app = await startWithCalendars();

    const restartedApp = await app.startProcess();
    await restartedApp.runTask();

    expect(getWakeMethods(restartedApp)).toEqual([]);
  });

  it('removes the registration when the last calendar is disabled', async () => {
    const app = await startWithCalendars();
    const address = getAddress(app);

    for (const calendar of selectCalendars(app.store.getState())) {
      await app.store.dispatch(setCalendarEnabled(calendar, false));
    }

    await waitFor(async () => expect(await findRegistration(address)).toBeNull());
  });
});

describe('desktops', () => {
  it('sends the address to a desktop after pairing', async () => {
    const app = await startPassApp();

    const desktop = await app.addDesktop();

    await waitFor(() =>
      expect(desktop.state.wake).toEqual({address: getAddress(app), mode: 'background'}),
    );
  });

  it('sends the address again to a desktop that is paired a second time', async () => {
    const app = await startWithDesktop();

    await app.store.dispatch(pairDesktop(app.desktop.link, 'Phone'));

    await waitFor(() => expect(app.desktop.state.wake?.address).toBe(getAddress(app)));
  });

  it('applies instant mode to the desktop, the backend and the push channel', async () => {
    const app = await startWithDesktop();

    await app.store.dispatch(updateSettings({syncMode: 'instant'}));

    await waitFor(() => expect(app.desktop.state.wake?.mode).toBe('instant'));
    expect(await findRegistration(getAddress(app))).toEqual({mode: 'instant'});
    expect(app.setInstantDelivery).toHaveBeenLastCalledWith(true);
  });

  it('ends instant delivery when the last desktop is unpaired', async () => {
    const app = await startWithDesktop();
    await app.store.dispatch(updateSettings({syncMode: 'instant'}));
    await enableCalendars(app);

    await app.store.dispatch(unpairDesktop(app.desktop.link.desktopId));

    await waitFor(() => expect(app.setInstantDelivery).toHaveBeenLastCalledWith(false));
  });

  it('gives a new address only to the remaining desktop after unpairing', async () => {
    const app = await startWithDesktop();
    const remainingDesktop = await app.addDesktop();

    await app.store.dispatch(unpairDesktop(app.desktop.link.desktopId));
    await app.runTask();

    expect(remainingDesktop.state.wake?.address).toBe(getAddress(app));
    expect(app.desktop.state.wake?.address).not.toBe(getAddress(app));
  });

  it('removes the address when the desktop has removed the phone', async () => {
    const app = await startWithDesktop();
    const address = getAddress(app);
    app.desktop.state.isPhoneRemoved = true;

    await app.runTask();

    await waitFor(async () => expect(await findRegistration(address)).toBeNull());
  });

  it('retries a failed removal at the next wake-up', async () => {
    const app = await startWithDesktop();
    const address = getAddress(app);
    app.backendState.isRunning = false;
    await app.store.dispatch(unpairDesktop(app.desktop.link.desktopId));
    await app.runTask();
    expect(await findRegistration(address)).not.toBeNull();
    app.backendState.isRunning = true;

    await app.runTask();

    expect(await findRegistration(address)).toBeNull();
  });
});
