import {StyleSheet} from 'react-native';
import type {Pass} from '../../../entities/pass';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {Button, Chip, Icon, SpringPressable, Text} from '../../../shared/ui';

type Props = {pass: Pass; isCompact?: boolean; onPress(): void};

/** Stays a button after the wallet has received the pass, since the user can delete it there. */
export function WalletButton({pass: {title, walletStatus}, isCompact, onPress}: Props) {
  const label = t(`passes.wallet.labels.${walletStatus ?? 'add'}`);
  const accessibilityLabel = t(
    walletStatus ? 'passes.wallet.addAgainLabel' : 'passes.wallet.addLabel',
    {label, title},
  );
  const props = {label, accessibilityLabel, onPress};

  if (!isCompact) {
    return walletStatus ? (
      <Button variant="secondary" icon="check" {...props} />
    ) : (
      <Button icon="wallet" {...props} />
    );
  }
  if (!walletStatus) {
    return <Chip {...props} />;
  }
  return (
    <SpringPressable aria-label={accessibilityLabel} onPress={onPress} style={styles.status}>
      <Icon name="check" size={18} color="textSecondary" />
      <Text variant="metadata" color="textSecondary">
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
