import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTierStatus} from '../../../entities/entitlement';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Chip,
  ChipGroup,
  Icon,
  Illustration,
  Screen,
  SectionLabel,
  Stack,
  Text,
} from '../../../shared/ui';
import {DesktopTiers} from './DesktopTiers';
import {TermsDialog} from './TermsDialog';

const BENEFITS = ['search', 'actions', 'passes', 'phones'] as const;

/** The parts of the page that every tier status has. `children` follow the current status. */
export function TierLayout({actions, children}: {actions: ReactNode; children: ReactNode}) {
  const navigation = useAppNavigation();
  const tierStatus = useTierStatus();
  const [isShowingTerms, setIsShowingTerms] = useState(false);

  return (
    <Screen title={t('paidTier.title')} onBack={navigation.goBack}>
      <View style={styles.introduction}>
        <Illustration name="interface-essential-satellite" size={80} />
        <Text role="heading" variant="headline" style={styles.headline}>
          {t('paidTier.headline')}
        </Text>
      </View>
      <Stack gap="xs">
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" />
            <Text variant="rowTitle" style={styles.benefitText}>
              {t(`paidTier.benefits.${benefit}`)}
            </Text>
          </View>
        ))}
      </Stack>
      <SectionLabel>
        {t('paidTier.currentTier', {tier: t(`paidTier.tiers.${tierStatus}`)})}
      </SectionLabel>
      <Stack gap="sm">
        {children}
        <Text variant="metadata" color="textSecondary">
          {t('paidTier.conditions')}
        </Text>
        <DesktopTiers />
        <ChipGroup>
          <Chip
            icon="script-text"
            label={t('paidTier.terms.link')}
            onPress={() => setIsShowingTerms(true)}
          />
          <Chip
            icon="lock"
            label={t('paidTier.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ChipGroup>
      </Stack>
      <Stack gap="sm" style={styles.actions}>
        {actions}
      </Stack>
      {isShowingTerms && <TermsDialog onDismiss={() => setIsShowingTerms(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  headline: {maxWidth: '100%'},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  benefitText: {flex: 1},
  // Not a fixed footer, so that a small screen shows the price before the purchase button.
  actions: {marginTop: 'auto', paddingTop: spacing.sm},
});
