import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/** Backs `Billing`. */
export interface Spec extends TurboModule {
  /** Returns `Offer[]` as JSON. */
  getOffers(): Promise<string>;
  /** `period` is a `BillingPeriod`. Returns a `PurchaseResult` as JSON. */
  purchaseSubscription(period: string): Promise<string>;
  /** Returns a `StoreReceipt` as JSON. */
  getCurrentReceipt(): Promise<string | null>;
  /** Returns a `StoreReceipt` as JSON. */
  restorePurchases(): Promise<string | null>;
  openSubscriptionManagement(): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeBilling');
