import {useState} from 'react';
import {verifyReceipt} from '../../../entities/entitlement';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useServices, type BillingPeriod, type StoreReceipt} from '../../../shared/services';
import {useSnackbar} from '../../../shared/ui';
import {useStoreRequest} from './useStoreRequest';

type Operation = 'purchase' | 'restore';
export type PurchaseOutcome =
  'pending' | 'cancelled' | 'refused' | 'slow' | 'noSubscription' | 'restoreFailed';

/** Runs a purchase or a restore. The entitlement's state has the result of the verification. */
export function usePurchase() {
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const showMessage = useSnackbar();
  const {trackRequest, isWaiting, isSlow} = useStoreRequest();
  const [operation, setOperation] = useState<Operation>();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();

  async function runOperation(name: Operation, request: Promise<StoreReceipt | PurchaseOutcome>) {
    setOperation(name);
    setOutcome(undefined);
    const result = await trackRequest(request);
    if (typeof result === 'string') {
      setOutcome(result);
      return;
    }
    const entitlement = await trackRequest(dispatch(verifyReceipt(result)));
    setOutcome(entitlement?.tier === 'free' ? 'noSubscription' : undefined);
    if (entitlement?.tier === 'paid') {
      showMessage({text: t('paidTier.activated')});
    }
  }

  function purchaseSubscription(period: BillingPeriod): void {
    runOperation(
      'purchase',
      billing.purchase(period).then(
        result => (result.status === 'purchased' ? result.receipt : result.status),
        () => 'refused',
      ),
    );
  }

  function restorePurchase(): void {
    runOperation(
      'restore',
      billing.restore().then(
        receipt => receipt ?? 'noSubscription',
        () => 'restoreFailed',
      ),
    );
  }

  const latestOutcome: PurchaseOutcome | undefined = isSlow ? 'slow' : outcome;
  return {
    purchaseSubscription,
    restorePurchase,
    busyOperation: isWaiting ? operation : undefined,
    slowOperation: isSlow ? operation : undefined,
    // A retry makes Google Play reject the purchase that it replaces.
    outcome: isWaiting ? undefined : latestOutcome,
  };
}
