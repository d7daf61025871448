import {StyleSheet} from 'react-native';
import {t} from '../../../shared/i18n';
import type {BillingPeriod} from '../../../shared/services';
import {Banner, Chip, Spinner, Stack} from '../../../shared/ui';
import type {OffersState} from '../model/useOffers';
import {OfferOption} from './OfferOption';

type Props = OffersState & {selectedPeriod?: BillingPeriod; onSelect(period: BillingPeriod): void};

export function OfferList({offers, isSlow, loadOffers, selectedPeriod, onSelect}: Props) {
  if (!offers && !isSlow) {
    return (
      <Stack style={styles.placeholder}>
        <Spinner label={t('paidTier.loadingOffers')} />
      </Stack>
    );
  }
  if (!offers?.length) {
    const cause = offers ? 'failed' : 'slow';
    return (
      <Banner
        isError={cause === 'failed'}
        title={t(`paidTier.offers.${cause}.title`)}
        message={t(`paidTier.offers.${cause}.message`)}>
        <Chip isPrimary label={t('common.retry')} onPress={loadOffers} />
      </Banner>
    );
  }
  return (
    <Stack role="radiogroup" aria-label={t('paidTier.offerGroup')} gap="sm">
      {offers.map(offer => (
        <OfferOption
          key={offer.period}
          offer={offer}
          isSelected={offer.period === selectedPeriod}
          onSelect={() => onSelect(offer.period)}
        />
      ))}
    </Stack>
  );
}

// The height of two offers.
const styles = StyleSheet.create({placeholder: {minHeight: 146, justifyContent: 'center'}});
