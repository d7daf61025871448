import {millisecondsInDay} from 'date-fns/constants';
import type {Billing, Clock, Offer, StoreReceipt} from '../../src/shared/services';
import {createFakeState, type StateStorage} from './fakeState';
import type {RecordEffect} from './system';

const OFFERS: Offer[] = [
  {period: 'year', displayPrice: '£19.99', price: 19.99, currencyCode: 'GBP'},
  {period: 'month', displayPrice: '£2.49', price: 2.49, currencyCode: 'GBP'},
];
const PERIOD_DAYS = {month: 30, year: 365};

export function createFakeBilling(
  stateStorage: StateStorage,
  clock: Clock,
  recordEffect: RecordEffect,
): Billing {
  const currentReceipt = createFakeState<StoreReceipt | null>(stateStorage, 'storeReceipt', null);
  return {
    getOffers: async () => OFFERS,
    async purchase(period) {
      const expiresAt = clock.getNow() + PERIOD_DAYS[period] * millisecondsInDay;
      const receipt: StoreReceipt = {
        store: 'googlePlay',
        token: `test-receipt:${period}:${expiresAt}`,
      };
      currentReceipt.setValue(receipt);
      return {status: 'purchased', receipt};
    },
    getCurrentReceipt: async () => currentReceipt.getValue(),
    restore: async () => currentReceipt.getValue(),
    onChange: currentReceipt.subscribe,
    openSubscriptionManagement: async () => recordEffect('Opened the store’s subscription page'),
  };
}
