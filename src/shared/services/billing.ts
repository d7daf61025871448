import type {BillingPeriod, StoreReceipt} from '@keychime/protocol';
import type {Unsubscribe} from './subscription';

export type {BillingPeriod, StoreReceipt};

export type Offer = {
  period: BillingPeriod;
  /** Formatted by the store. */
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type PurchaseResult =
  {status: 'purchased'; receipt: StoreReceipt} | {status: 'pending' | 'cancelled'};

/** Every method rejects if the store refuses or is unavailable. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(period: BillingPeriod): Promise<PurchaseResult>;
  /** Returns the receipt of the active subscription without a prompt, also in the background. */
  getCurrentReceipt(): Promise<StoreReceipt | null>;
  /** Synchronizes with the store account, which can prompt the user. */
  restore(): Promise<StoreReceipt | null>;
  /** Reports a renewal, a revocation or a purchase that completed outside `purchase`. */
  onChange(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
