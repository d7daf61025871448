import {millisecondsInDay} from 'date-fns/constants';
import type {
  BillingPeriod,
  Clock,
  Device,
  Offer,
  PurchaseResult,
  StoreReceipt,
} from '../../src/shared/services';
import {createEmitter, createFakeState, type StateStorage} from './fakeState';
import type {RecordEffect} from './system';

/** `slow` and `unavailable` affect every visible request; the others are the result of a purchase. */
export const STORE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'refused',
  'invalidReceipt',
  'slow',
  'unavailable',
] as const;

export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

const OFFERS: Offer[] = [
  {period: 'month', displayPrice: '£2.49', price: 2.49, currencyCode: 'GBP'},
  {period: 'year', displayPrice: '£19.99', price: 19.99, currencyCode: 'GBP'},
];
const PERIOD_DAYS = {month: 30, year: 365};

type Options = {
  stateStorage: StateStorage;
  clock: Clock;
  device: Device;
  recordEffect: RecordEffect;
};

export function createFakeBilling({stateStorage, clock, device, recordEffect}: Options) {
  const storeOutcome = createFakeState<StoreOutcome>(stateStorage, 'storeOutcome', 'purchased');
  const accountReceipt = createFakeState<StoreReceipt | null>(stateStorage, 'storeReceipt', null);
  const changes = createEmitter();

  function createReceipt(period: BillingPeriod): StoreReceipt {
    const expiresAt = clock.getNow() + PERIOD_DAYS[period] * millisecondsInDay;
    const isValid = storeOutcome.getValue() !== 'invalidReceipt';
    return {
      store: device.platform === 'ios' ? 'appStore' : 'googlePlay',
      token: isValid ? `test-receipt:${period}:${expiresAt}` : 'invalid-receipt',
    };
  }

  /** Subscribes the store account without notifying the app, as a purchase on another phone does. */
  function subscribeAccount(period: BillingPeriod): StoreReceipt {
    const receipt = createReceipt(period);
    accountReceipt.setValue(receipt);
    return receipt;
  }

  function assertAvailable() {
    if (storeOutcome.getValue() === 'unavailable') {
      throw new Error('The fake store is unavailable.');
    }
  }

  /** A slow store responds when another outcome is selected. */
  async function waitForResponse() {
    while (storeOutcome.getValue() === 'slow') {
      await new Promise(resolve => storeOutcome.subscribe(resolve));
    }
    assertAvailable();
  }

  return {
    storeOutcome,
    accountReceipt,
    subscribeAccount,
    /** Acts as a renewal, or as the approval of a pending purchase. */
    completePayment(period: BillingPeriod) {
      subscribeAccount(period);
      changes.emit();
    },
    refundSubscription() {
      accountReceipt.setValue(null);
      changes.emit();
    },

    getOffers: () => waitForResponse().then(() => OFFERS),
    async purchase(period: BillingPeriod): Promise<PurchaseResult> {
      await waitForResponse();
      const outcome = storeOutcome.getValue();
      if (outcome === 'refused') {
        throw new Error('The fake store refused the purchase.');
      }
      return outcome === 'pending' || outcome === 'cancelled'
        ? {status: outcome}
        : {status: 'purchased', receipt: subscribeAccount(period)};
    },
    async getCurrentReceipt() {
      assertAvailable();
      return accountReceipt.getValue();
    },
    restore: () => waitForResponse().then(accountReceipt.getValue),
    onChange: changes.subscribe,
    openSubscriptionManagement: async () => recordEffect('Opened the store’s subscription page'),
  };
}
