import {StyleSheet, View} from 'react-native';
import {describeElapsedTime, formatShortDateTime, isKnownDate} from '../../../entities/desktop';
import {isUpdatedPass} from '../../../entities/pass';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useRegionalSettings} from '../../../shared/lib';
import {Card, CardDivider, Icon, SplitRow, Stack, Text} from '../../../shared/ui';
import type {PassItemProps} from './PassRow';
import {WalletButton} from './WalletButton';

/** Only a code of three letters fits twice across a narrow card in the pixel font. */
const STATION_CODE_PATTERN = /^[A-Z]{3}$/;

export function PassCard({pass, now, onAdd}: PassItemProps) {
  const settings = useRegionalSettings();
  const {kind, title, organizationName, route, relevantAt, receivedAt, fields} = pass;
  const elapsed = describeElapsedTime(now - receivedAt);
  const hasStationCodes =
    route && Object.values(route).every(name => STATION_CODE_PATTERN.test(name));
  const dateFields = isKnownDate(relevantAt)
    ? [{label: t('passes.when'), value: formatShortDateTime(relevantAt, now, settings)}]
    : [];

  return (
    <Card role="listitem" style={styles.card}>
      <Stack accessible gap="sm">
        <SplitRow>
          <Text variant="sectionLabel" color="textSecondary">
            {t(`passes.kinds.${kind}`)}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {isUpdatedPass(pass) ? t('passes.updatedAgo', {elapsed}) : elapsed}
          </Text>
        </SplitRow>
        {hasStationCodes && (
          <SplitRow gap="xs">
            <Text variant="clock">{route.origin}</Text>
            <Icon name="arrow-right" />
            <Text variant="clock">{route.destination}</Text>
          </SplitRow>
        )}
        <View>
          <Text variant={hasStationCodes ? 'rowTitle' : 'headline'}>{title}</Text>
          {organizationName && organizationName !== title ? (
            <Text variant="metadata" color="textSecondary">
              {organizationName}
            </Text>
          ) : null}
        </View>
        <SplitRow gap="lg" style={styles.fields}>
          {[...dateFields, ...fields].map(({label, value}, index) => (
            <View key={index} style={styles.field}>
              <Text variant="metadata" color="textSecondary">
                {label}
              </Text>
              <Text variant="rowTitle">{value}</Text>
            </View>
          ))}
        </SplitRow>
      </Stack>
      <CardDivider />
      <WalletButton pass={pass} onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
  fields: {alignItems: 'flex-start', rowGap: spacing.sm},
  field: {maxWidth: '100%'},
});
