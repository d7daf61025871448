import type {Billing} from '../services';
import NativeBilling from './specs/NativeKeychimeBilling';
import {toUnsubscribe} from './toUnsubscribe';

export const billing: Billing = {
  getOffers: async () => JSON.parse(await NativeBilling.getOffers()),
  purchase: async period => JSON.parse(await NativeBilling.purchaseSubscription(period)),
  getCurrentReceipt: async () => JSON.parse((await NativeBilling.getCurrentReceipt()) ?? 'null'),
  restore: async () => JSON.parse((await NativeBilling.restorePurchases()) ?? 'null'),
  onChange: listener => toUnsubscribe(NativeBilling.onPurchasesChanged(listener)),
  openSubscriptionManagement: () => NativeBilling.openSubscriptionManagement(),
};
