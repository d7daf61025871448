import {useTierStatus} from '../../../entities/entitlement';
import {t} from '../../../shared/i18n';
import type {ScreenProps} from '../../../shared/navigation';
import {EmptyState, Screen} from '../../../shared/ui';
import {PurchaseView} from './PurchaseView';
import {SubscriptionView} from './SubscriptionView';
import {UnverifiedView} from './UnverifiedView';

export function PaidTierScreen({navigation}: ScreenProps<'PaidTier'>) {
  const tierStatus = useTierStatus();

  switch (tierStatus) {
    case 'free':
      return <PurchaseView />;
    case 'paid':
      return <SubscriptionView />;
    case 'unverified':
      return <UnverifiedView />;
    case 'unavailable':
      return (
        <Screen title={t('paidTier.title')} onBack={navigation.goBack}>
          <EmptyState
            illustration="interface-essential-satellite"
            title={t('paidTier.unavailable.title')}
            message={t('paidTier.unavailable.message')}
          />
        </Screen>
      );
  }
}
