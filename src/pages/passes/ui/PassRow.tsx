import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatShortDate, isKnownDate} from '../../../entities/desktop';
import {isUpdatedPass, type Pass} from '../../../entities/pass';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useRegionalSettings} from '../../../shared/lib';
import {SplitRow, Text} from '../../../shared/ui';
import {WalletButton} from './WalletButton';

/** With less room for the text, the button moves to its own line. */
const MIN_TEXT_WIDTH = 130;

export type PassItemProps = {pass: Pass; now: number; onAdd(): void};

export function PassRow({pass, now, onAdd}: PassItemProps) {
  const settings = useRegionalSettings();
  const {fontScale} = useWindowDimensions();
  const {title, kind, transitType, relevantAt, receivedAt} = pass;
  const details = [
    t(transitType ? `passes.transitTypes.${transitType}` : `passes.kinds.${kind}`),
    isKnownDate(relevantAt)
      ? formatShortDate(relevantAt, now, settings)
      : t('passes.receivedOn', {date: formatShortDate(receivedAt, now, settings)}),
    ...(isUpdatedPass(pass) ? [t('passes.updated')] : []),
  ];

  return (
    <SplitRow role="listitem" style={styles.row}>
      <View accessible style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="metadata" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <WalletButton isCompact pass={pass} onPress={onAdd} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  text: {flexGrow: 1, flexShrink: 1},
});
