import {View} from 'react-native';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useRegionalSettings} from '../../../shared/lib';
import type {Offer} from '../../../shared/services';
import {Card, createThemedStyles, Icon, SplitRow, SpringPressable, Text} from '../../../shared/ui';
import {formatMonthlyPrice} from '../model/formatMonthlyPrice';

type Props = {offer: Offer; isSelected: boolean; onSelect(): void};

export function OfferOption({offer, isSelected, onSelect}: Props) {
  const styles = useStyles();
  const {locale} = useRegionalSettings();
  const {period, displayPrice} = offer;
  const Frame = isSelected ? Card : View;

  return (
    <SpringPressable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Frame style={[styles.frame, !isSelected && styles.unselectedFrame]}>
        <Icon name={isSelected ? 'checkbox-on' : 'checkbox'} />
        <SplitRow style={styles.text}>
          <View style={styles.description}>
            <Text variant="rowTitle">{t(`paidTier.periods.${period}.title`)}</Text>
            {period === 'year' && (
              <Text variant="metadata" color="textSecondary">
                {t('paidTier.monthlyPrice', {price: formatMonthlyPrice(offer, locale)})}
              </Text>
            )}
          </View>
          <Text variant="heading">{displayPrice}</Text>
        </SplitRow>
      </Frame>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // Has the outer size of a `Card`, so that selecting an offer moves nothing.
  unselectedFrame: {
    paddingHorizontal: spacing.lg + 1,
    paddingVertical: spacing.md + 1,
    marginRight: sizes.shadowOffset,
    marginBottom: sizes.shadowOffset,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  text: {flex: 1},
  description: {maxWidth: '100%'},
}));
