import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {Banner, Button, Chip, EmptyState} from '../../../shared/ui';

export function PairingPrompt({isCompact}: {isCompact: boolean}) {
  const navigation = useAppNavigation();
  const pairingStep = {
    label: t('passes.unpaired.pair'),
    onPress: () => navigation.navigate('Pairing'),
  };
  return isCompact ? (
    <Banner
      icon="unlink"
      title={t('passes.unpaired.bannerTitle')}
      message={t('passes.unpaired.bannerMessage')}>
      <Chip isPrimary {...pairingStep} />
    </Banner>
  ) : (
    <EmptyState
      illustration="business-products-wallet-money"
      title={t('passes.unpaired.title')}
      message={t('passes.unpaired.message')}>
      <Button icon="plus" {...pairingStep} />
    </EmptyState>
  );
}
