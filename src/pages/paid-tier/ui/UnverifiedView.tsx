import {useState} from 'react';
import {refreshEntitlement} from '../../../entities/entitlement';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {Banner, Button, Notice} from '../../../shared/ui';
import {useStoreRequest} from '../model/useStoreRequest';
import {TierLayout} from './TierLayout';

/** Offers no purchase, because the store account already has a subscription. */
export function UnverifiedView() {
  const dispatch = useAppDispatch();
  const {trackRequest, isWaiting} = useStoreRequest();
  const [hasRetried, setHasRetried] = useState(false);

  function retryVerification() {
    setHasRetried(true);
    trackRequest(dispatch(refreshEntitlement()));
  }

  return (
    <TierLayout
      actions={
        <>
          {hasRetried && !isWaiting && (
            <Notice isError text={t('paidTier.unverified.retryFailed')} />
          )}
          <Button label={t('common.retry')} isBusy={isWaiting} onPress={retryVerification} />
        </>
      }>
      <Banner
        icon="clock"
        title={t('paidTier.unverified.title')}
        message={t('paidTier.unverified.message')}
      />
    </TierLayout>
  );
}
