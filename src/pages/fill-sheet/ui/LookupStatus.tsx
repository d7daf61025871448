import {View} from 'react-native';
import {t} from '../../../shared/i18n';
import {formatTime, useRegionalSettings} from '../../../shared/lib';
import {Chip, ChipGroup, Notice, Spinner, Text} from '../../../shared/ui';
import type {useLookup} from '../model/useLookup';

const PERMANENT_FAILURES = ['unknownPlace', 'unknownCurrency', 'notConfigured'] as const;

export function LookupStatus({
  isLoading,
  entry,
  failure,
  retryLookup,
}: ReturnType<typeof useLookup>) {
  const regionalSettings = useRegionalSettings();
  if (isLoading) {
    return (
      <ChipGroup>
        <Spinner label={t('fill.lookup.loading')} />
        <Text aria-hidden variant="metadata" color="textSecondary">
          {t('fill.lookup.loading')}
        </Text>
      </ChipGroup>
    );
  }
  if (!failure) {
    return null;
  }
  if (entry) {
    return (
      <Notice
        icon="clock"
        text={t('fill.lookup.stale', {time: formatTime(entry.fetchedAt, regionalSettings)})}
      />
    );
  }
  const permanentFailure = PERMANENT_FAILURES.find(code => code === failure);
  if (permanentFailure) {
    return <Notice isError text={t(`fill.lookup.${permanentFailure}`)} />;
  }
  return (
    <View>
      <Notice
        isError
        text={t(failure === 'offline' ? 'fill.lookup.offline' : 'fill.lookup.failed')}
      />
      <ChipGroup>
        <Chip icon="reload" label={t('common.retry')} onPress={retryLookup} />
      </ChipGroup>
    </View>
  );
}
