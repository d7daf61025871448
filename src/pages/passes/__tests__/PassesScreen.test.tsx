import {act, screen} from '@testing-library/react-native';
import {createPassSummaries, createPassSummary} from '../../../../test/passes/createPassSummary';
import {renderPasses, startPassApp, startWithDesktop} from '../../../../test/passes/startPassApp';
import {pressControl} from '../../../../test/screenActions';
import {unpairDesktop} from '../../../entities/desktop';

async function renderWithPass() {
  const app = await startWithDesktop({passes: createPassSummaries(1)});
  await renderPasses(app);
  return app;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('wallet', () => {
  it('receives the original bytes while the desktop is off', async () => {
    const {services, desktop} = await renderWithPass();
    desktop.state.isRunning = false;

    await pressControl('Add to Wallet: Ticket 1');

    expect(services.wallet.receivedPasses.map(bytes => new TextDecoder().decode(bytes))).toEqual([
      'hash-1',
    ]);
  });

  it.each([
    ['added', 'Added'],
    ['opened', 'Sent to wallet'],
    ['cancelled', 'Add to Wallet'],
    ['unavailable', /no wallet app/],
    ['invalid', /did not accept this pass/],
  ] as const)('with result %s shows %s', async (result, expectedText) => {
    const {services} = await renderWithPass();
    services.wallet.walletResult.setValue(result);

    await pressControl('Add to Wallet: Ticket 1');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is offered again after an added pass is updated', async () => {
    const {desktop} = await renderWithPass();
    await pressControl('Add to Wallet: Ticket 1');
    desktop.state.passes = [createPassSummary(2, {id: 'pass-1'})];

    await pressControl('Check for passes');

    expect(await screen.findByText('updated 59 min ago')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add to Wallet: Ticket 2'})).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('lists an earlier journey with its transit type and date', async () => {
    const journey = createPassSummary(1, {
      kind: 'boardingPass',
      transitType: 'train',
      relevantAt: Date.parse('2027-01-06T10:00Z'),
    });

    await renderPasses(await startWithDesktop({passes: [journey, createPassSummary(2)]}));

    expect(screen.getByText('Train · 6 Jan')).toBeOnTheScreen();
  });

  it('offers pairing without a desktop', async () => {
    await renderPasses(await startPassApp());

    expect(screen.getByRole('button', {name: 'Pair a desktop'})).toBeOnTheScreen();
  });

  it('keeps the passes of an unpaired desktop', async () => {
    const app = await startWithDesktop({passes: createPassSummaries(1)});
    await app.store.dispatch(unpairDesktop(app.desktop.link.desktopId));

    await renderPasses(app);

    expect(screen.getByRole('button', {name: 'Add to Wallet: Ticket 1'})).toBeOnTheScreen();
  });

  it('names both versions for a desktop below the minimum', async () => {
    await renderPasses(await startWithDesktop({version: '0.9.0'}));

    expect(
      screen.getByText('Passes need version 1.0.0 or later. Studio PC has 0.9.0.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'You’re offline'],
    ['cellular', 'Available at home or with the paid tier'],
  ] as const)('on network %s shows "%s"', async (networkName, expectedText) => {
    const app = await startWithDesktop();
    app.services.network.currentNetwork.setValue(networkName);

    await renderPasses(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('receives a pass on retry after the storage was full', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await startWithDesktop();
    await renderPasses(app);
    app.services.storageCondition.setValue('full');
    app.desktop.state.passes = createPassSummaries(1);
    await act(app.runTask);
    await screen.findByText('Could not save a pass');
    app.services.storageCondition.setValue('working');

    await pressControl('Try again');

    expect(await screen.findByText('Ticket 1')).toBeOnTheScreen();
  });

  it('reports that instant mode is inactive while the backend is down', async () => {
    const app = await renderWithPass();
    app.backendState.isRunning = false;

    await pressControl('Tell me right away', 'radio');

    expect(await screen.findByText(/Not active yet/)).toBeOnTheScreen();
  });

  it('disables instant mode in a build without a backend', async () => {
    await renderPasses(await startWithDesktop({}, {hasBackend: false}));

    expect(screen.getByRole('radio', {name: 'Tell me right away'})).toBeDisabled();
  });
});
