import {waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {startPassApp, type PassApp} from '../../../../test/passes/startPassApp';
import {selectEntitlement, selectHasPaidTier} from '../entitlementSlice';
import {getRelayToken} from '../verifyEntitlement';

const hasPaidTier = ({services, store}: Pick<PassApp, 'services' | 'store'>) =>
  selectHasPaidTier(store.getState(), services.clock.getNow());

/** The subscription expires in 30 days. */
async function startSubscribedApp() {
  const app = await startPassApp();
  app.services.billing.subscribeAccount('month');
  await app.runTask();
  return app;
}

it('activates a subscription from another phone at a wake-up', async () => {
  expect(hasPaidTier(await startSubscribedApp())).toBe(true);
});

it('activates a purchase after a restart when its verification had failed', async () => {
  const app = await startPassApp();
  app.backendState.isRunning = false;
  await app.services.billing.purchase('year');
  await app.runTask();
  app.backendState.isRunning = true;

  const restartedApp = await app.startProcess();
  await restartedApp.runTask();

  expect([app, restartedApp].map(hasPaidTier)).toEqual([false, true]);
});

it.each([
  [29.5, true],
  [30, false],
])(
  'with the backend down after %d days has the paid tier: %s',
  async (dayCount, expectedResult) => {
    const app = await startSubscribedApp();
    app.backendState.isRunning = false;
    app.services.clock.advanceTime(dayCount * millisecondsInDay);

    await app.runTask();

    expect(hasPaidTier(app)).toBe(expectedResult);
  },
);

it('keeps the paid tier when the store is unavailable on its last day', async () => {
  const app = await startSubscribedApp();
  app.services.billing.storeOutcome.setValue('unavailable');
  app.services.clock.advanceTime(29.5 * millisecondsInDay);

  await app.runTask();

  expect(hasPaidTier(app)).toBe(true);
});

it('verifies a renewal when a relay token is requested after expiry', async () => {
  const app = await startSubscribedApp();
  app.services.clock.advanceTime(31 * millisecondsInDay);
  app.services.billing.subscribeAccount('month');

  expect(await app.store.dispatch(getRelayToken())).toEqual(expect.any(String));
});

it('returns to the free tier when the store reports a refund', async () => {
  const app = await startSubscribedApp();

  app.services.billing.refundSubscription();

  await waitFor(() => expect(selectEntitlement(app.store.getState()).tier).toBe('free'));
});

it('returns to the free tier at a wake-up after a refund without a store event', async () => {
  const app = await startSubscribedApp();
  app.services.billing.accountReceipt.setValue(null);

  await app.runTask();

  expect(hasPaidTier(app)).toBe(false);
});

it('sends no receipt at a wake-up before the last day of the subscription', async () => {
  const app = await startSubscribedApp();
  app.services.http.attemptedRequests.length = 0;

  await app.runTask();

  expect(app.services.http.attemptedRequests).toEqual([]);
});
