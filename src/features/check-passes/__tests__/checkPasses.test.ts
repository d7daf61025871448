import {act, waitFor} from '@testing-library/react-native';
import {createPassSummaries, createPassSummary} from '../../../../test/passes/createPassSummary';
import {startPassApp, startWithDesktop, type PassApp} from '../../../../test/passes/startPassApp';
import {renderApp} from '../../../../test/renderApp';
import {selectPasses} from '../../../entities/pass';
import {checkPasses, selectIsCheckingPasses} from '..';

const getTitles = ({store}: Pick<PassApp, 'store'>) =>
  selectPasses(store.getState()).map(({title}) => title);
const getNotifications = ({services}: Pick<PassApp, 'services'>) =>
  services.notifications.shownNotifications;

afterEach(() => {
  jest.restoreAllMocks();
});

describe('triggers', () => {
  it('announces a pass with its title and date on a wake-up', async () => {
    const app = await startWithDesktop();
    app.desktop.state.passes = [
      createPassSummary(1, {relevantAt: Date.parse('2027-01-12T18:15Z')}),
    ];

    await app.runTask();

    expect(getNotifications(app)).toMatchObject([
      {
        title: 'Ticket arrived',
        body: 'Ticket 1 · 12 Jan 18:15 your time. Tap to add it to your wallet.',
      },
    ]);
  });

  it('announces a pass once when its wake-up was lost and the app is opened', async () => {
    const app = await startWithDesktop();
    app.desktop.state.passes = createPassSummaries(1);

    await renderApp(app);
    await waitFor(() => expect(getTitles(app)).toEqual(['Ticket 1']));
    await act(app.runTask);

    expect(getNotifications(app)).toHaveLength(1);
  });

  it('shows one notification for the waiting passes after pairing', async () => {
    const app = await startPassApp();

    await app.addDesktop({passes: createPassSummaries(2)});

    await waitFor(() =>
      expect(getNotifications(app)).toMatchObject([
        {title: '2 passes arrived', body: 'Ticket 2\nTicket 1'},
      ]),
    );
  });

  it('receives a pass on the free tier only when the phone gets home', async () => {
    const app = await startWithDesktop();
    app.services.network.currentNetwork.setValue('cellular');
    app.desktop.state.passes = createPassSummaries(1);
    await app.runTask();
    expect(getTitles(app)).toEqual([]);

    app.services.network.currentNetwork.setValue('homeWifi');

    await waitFor(() => expect(getTitles(app)).toEqual(['Ticket 1']));
  });
});

describe('announcements', () => {
  it('downloads and announces a pass once when checks overlap', async () => {
    const app = await startWithDesktop();
    app.desktop.state.passes = createPassSummaries(1);

    await Promise.all([app.runTask(), app.runTask(), app.store.dispatch(checkPasses())]);

    expect(getNotifications(app)).toHaveLength(1);
    expect(app.desktop.state.calledMethods.filter(name => name === 'getFileChunk')).toHaveLength(1);
  });

  it('announces nothing again after a restart', async () => {
    const app = await startWithDesktop({passes: createPassSummaries(1)});

    const restartedApp = await app.startProcess();
    await restartedApp.runTask();

    expect(getTitles(restartedApp)).toEqual(['Ticket 1']);
    expect(getNotifications(restartedApp)).toEqual([]);
  });

  it('announces an update in the notification of the earlier version', async () => {
    const app = await startWithDesktop({passes: createPassSummaries(1)});
    app.desktop.state.passes = [createPassSummary(2, {id: 'pass-1'})];

    await app.runTask();

    expect(getNotifications(app)).toMatchObject([
      {id: 'pass/pass-1', title: 'Ticket arrived'},
      {id: 'pass/pass-1', title: 'Ticket updated'},
    ]);
  });

  it('ignores a pass that left the list when a second desktop finds it later', async () => {
    const app = await startWithDesktop({passes: createPassSummaries(10)});
    app.desktop.state.passes = [createPassSummary(11)];
    await app.runTask();

    await app.addDesktop({passes: [createPassSummary(12, {id: 'pass-1'})]});
    await app.runTask();

    expect(getNotifications(app)).toHaveLength(2);
    expect(getTitles(app)).not.toContain('Ticket 12');
  });

  it('repeats a failed notification at the next check while the desktop is off', async () => {
    const app = await startWithDesktop();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest
      .spyOn(app.services.notifications, 'showNotification')
      .mockRejectedValueOnce(new Error('Failed'));
    app.desktop.state.passes = createPassSummaries(1);
    await app.runTask();
    app.desktop.state.isRunning = false;

    await app.runTask();

    expect(getNotifications(app)).toHaveLength(1);
  });

  it('announces a pass without its date if relevantAt is outside the range of Date', async () => {
    const passes = [createPassSummary(1, {relevantAt: Number.MAX_SAFE_INTEGER})];

    const app = await startWithDesktop({passes});

    expect(getNotifications(app)).toMatchObject([
      {body: 'Ticket 1. Tap to add it to your wallet.'},
    ]);
  });
});

describe('files and failures', () => {
  it('removes the file of a replaced version', async () => {
    const app = await startWithDesktop({passes: createPassSummaries(1)});
    const [replacedPass] = selectPasses(app.store.getState());
    const removeBlob = jest.spyOn(app.services.blobStorage, 'removeBlob');
    app.desktop.state.passes = [createPassSummary(2, {id: 'pass-1'})];

    await app.runTask();

    expect(removeBlob.mock.calls).toEqual([[replacedPass?.fileRef]]);
  });

  it.each(['notFound', 'internalError'] as const)(
    'receives a newer pass when one download fails with %s',
    async code => {
      jest.spyOn(console, 'error').mockImplementation(() => {});

      const app = await startWithDesktop({
        passes: createPassSummaries(2),
        failuresByFileId: {'hash-1': code},
      });

      expect(getTitles(app)).toEqual(['Ticket 2']);
    },
  );

  it('starts no further check when overlapping checks lose every download', async () => {
    const app = await startWithDesktop({
      passes: createPassSummaries(1),
      failuresByFileId: {'hash-1': 'lostReply'},
    });

    await Promise.all([app.runTask(), app.runTask()]);

    expect(selectIsCheckingPasses(app.store.getState())).toBe(false);
  });

  it('requests no pass from a desktop below the minimum version', async () => {
    const app = await startWithDesktop({version: '0.9.0', passes: createPassSummaries(1)});

    expect(app.desktop.state.calledMethods).not.toContain('listPasses');
  });

  it('receives passes at the first wake-up after the desktop is updated', async () => {
    const app = await startWithDesktop({version: '0.9.0', passes: createPassSummaries(1)});
    app.desktop.state.version = '1.0.0';

    await app.runTask();

    expect(getTitles(app)).toEqual(['Ticket 1']);
  });
});
