import {useState} from 'react';
import {selectVerificationFailure} from '../../../entities/entitlement';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {BillingPeriod} from '../../../shared/services';
import {Button, Notice, useAnnouncement} from '../../../shared/ui';
import {useOffers} from '../model/useOffers';
import {usePurchase, type PurchaseOutcome} from '../model/usePurchase';
import {OfferList} from './OfferList';
import {TierLayout} from './TierLayout';

function OutcomeNotice({outcome}: {outcome: PurchaseOutcome | 'rejected'}) {
  const text = t(`paidTier.outcomes.${outcome}`);
  const isError = !['pending', 'cancelled', 'slow'].includes(outcome);
  // `Notice` announces only errors.
  useAnnouncement(isError ? undefined : text);
  return <Notice text={text} isError={isError} />;
}

export function PurchaseView() {
  const offersState = useOffers();
  const {purchaseSubscription, restorePurchase, busyOperation, slowOperation, outcome} =
    usePurchase();
  const isReceiptRejected = useAppSelector(selectVerificationFailure) === 'rejected';
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>();
  const period = selectedPeriod ?? offersState.offers?.[0]?.period;
  const subscribeLabel = t(period ? `paidTier.periods.${period}.subscribe` : 'paidTier.subscribe');

  return (
    <TierLayout
      actions={
        <>
          {(outcome || isReceiptRejected) && <OutcomeNotice outcome={outcome ?? 'rejected'} />}
          <Button
            label={slowOperation === 'purchase' ? t('common.retry') : subscribeLabel}
            isBusy={busyOperation === 'purchase'}
            isDisabled={!period || busyOperation === 'restore'}
            onPress={() => period && purchaseSubscription(period)}
          />
          <Button
            variant="text"
            label={t('paidTier.restore')}
            isBusy={busyOperation === 'restore'}
            isDisabled={busyOperation === 'purchase'}
            onPress={restorePurchase}
          />
        </>
      }>
      <OfferList {...offersState} selectedPeriod={period} onSelect={setSelectedPeriod} />
    </TierLayout>
  );
}
