import {act, screen} from '@testing-library/react-native';
import type {StoreOutcome} from '../../../../dev/fakes/billing';
import {startPassApp, startWithDesktop, type PassApp} from '../../../../test/passes/startPassApp';
import {renderApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/screenActions';
import {SLOW_STORE_TIMEOUT_MS} from '../model/useStoreRequest';

async function renderPaidTier(app: PassApp) {
  await renderApp(app);
  await pressControl('Settings', 'tab');
  await pressControl(/^Paid tier/);
  await screen.findByRole('heading', {name: 'Paid tier'});
}

async function renderWithStore(outcome: StoreOutcome) {
  const app = await startPassApp();
  app.services.billing.storeOutcome.setValue(outcome);
  await renderPaidTier(app);
  return app;
}

describe('offers', () => {
  it('shows the prices of the store with the yearly offer selected', async () => {
    await renderWithStore('purchased');

    expect(await screen.findByRole('radio', {name: /Yearly.*£1.67 a month.*£19.99/})).toBeChecked();
    expect(screen.getByRole('radio', {name: /Monthly.*£2.49/})).not.toBeChecked();
  });

  it('loads the offers on retry after the store was unavailable', async () => {
    const {services} = await renderWithStore('unavailable');
    await screen.findByText('Could not load prices');
    services.billing.storeOutcome.setValue('purchased');

    await pressControl('Try again');

    expect(await screen.findByRole('button', {name: 'Subscribe yearly'})).toBeEnabled();
  });

  it('offers no purchase or restore in a build without a backend', async () => {
    await renderPaidTier(await startPassApp({hasBackend: false}));

    expect(screen.getByText('Not available in this version')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Subscribe|Restore/})).toBeNull();
  });

  it.each([
    [true, /Studio PC has its own paid tier/],
    [false, /Studio PC has no paid tier yet/],
  ])('for a desktop with hasPaidTier %s shows %s', async (hasPaidTier, expectedText) => {
    const app = await startWithDesktop({hasPaidTier});

    await renderPaidTier(app);
    await act(app.runTask);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('shows the expiry of a purchased monthly subscription', async () => {
    await renderWithStore('purchased');
    await pressControl(/Monthly/, 'radio');

    await pressControl('Subscribe monthly');

    expect(await screen.findByText('Paid until 10 February 2027')).toBeOnTheScreen();
  });

  it.each([
    ['pending', /Waiting for approval/],
    ['cancelled', /Purchase cancelled/],
    ['refused', /did not complete the purchase/],
    ['invalidReceipt', /receipt was not accepted/],
  ] as const)(
    'keeps the free tier and shows a message for the store outcome %s',
    async (outcome, expectedText) => {
      await renderWithStore(outcome);

      await pressControl('Subscribe yearly');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByText('Now: Free')).toBeOnTheScreen();
    },
  );

  it('activates the paid tier when the store approves a pending purchase', async () => {
    const {services} = await renderWithStore('pending');
    await pressControl('Subscribe yearly');

    await act(() => services.billing.completePayment('year'));

    expect(await screen.findByText('Now: Paid')).toBeOnTheScreen();
  });

  it('opens the subscription page of the store when paid', async () => {
    const {services} = await renderWithStore('purchased');
    await pressControl('Subscribe yearly');

    await pressControl('Manage subscription');

    expect(services.effects.getValue()).toEqual(['Opened the store’s subscription page']);
  });
});

describe('a purchase while the backend is down', () => {
  async function purchaseWithoutVerification() {
    const app = await renderWithStore('purchased');
    app.backendState.isRunning = false;
    await pressControl('Subscribe yearly');
    await screen.findByText('Purchase not confirmed yet');
    app.backendState.isRunning = true;
    return app;
  }

  it('offers no second purchase', async () => {
    await purchaseWithoutVerification();

    expect(screen.queryByRole('button', {name: /Subscribe/})).toBeNull();
  });

  it('is verified on retry', async () => {
    await purchaseWithoutVerification();

    await pressControl('Try again');

    expect(await screen.findByText('Now: Paid')).toBeOnTheScreen();
  });

  it('is verified when the network changes', async () => {
    const {services} = await purchaseWithoutVerification();

    await act(() => services.network.currentNetwork.setValue('cellular'));

    expect(await screen.findByText('Now: Paid')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('activates the subscription of the store account', async () => {
    const {services} = await renderWithStore('purchased');
    services.billing.subscribeAccount('year');

    await pressControl('Restore purchase');

    expect(await screen.findByText('Now: Paid')).toBeOnTheScreen();
  });

  it.each([
    ['purchased', /No active subscription found/],
    ['unavailable', /Could not restore/],
  ] as const)(
    'without a subscription and with store outcome %s shows %s',
    async (outcome, expectedText) => {
      await renderWithStore(outcome);

      await pressControl('Restore purchase');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('a slow store', () => {
  const exceedTimeout = () => act(() => jest.advanceTimersByTime(SLOW_STORE_TIMEOUT_MS));

  beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('replaces the spinner of the offers with a retry after the timeout', async () => {
    await renderWithStore('slow');
    expect(screen.getByRole('progressbar', {name: 'Loading prices'})).toBeOnTheScreen();

    await exceedTimeout();

    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });

  it('activates a purchase that completes after its retry was offered', async () => {
    const {services} = await renderWithStore('purchased');
    services.billing.storeOutcome.setValue('slow');
    await pressControl('Subscribe yearly');
    await exceedTimeout();
    expect(screen.getByRole('button', {name: 'Try again'})).toBeEnabled();
    jest.useRealTimers();

    await act(() => services.billing.storeOutcome.setValue('purchased'));

    expect(await screen.findByText('Now: Paid')).toBeOnTheScreen();
  });
});
