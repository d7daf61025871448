import {millisecondsInMinute} from 'date-fns/constants';
import {memo} from 'react';
import {View} from 'react-native';
import {formatDuration} from '../../../entities/alarm';
import {EventLine, formatEventTitle, type TimedEvent} from '../../../entities/calendar';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {formatTime, useNow, useRegionalSettings} from '../../../shared/lib';
import {BlockProgress, createThemedStyles, Icon, RowPressable, Tag, Text} from '../../../shared/ui';
import type {EventItem} from '../model/buildDaySections';
import {describeAlarms, getCommonSkipReason} from '../model/describeAlarms';

function RemainingTimeTag({event}: {event: TimedEvent}) {
  const duration = formatDuration(event.endAt - useNow(millisecondsInMinute));
  return <Tag isInverse text={t('alarms.list.remaining', {duration})} />;
}

function EventProgress({event: {title, startAt, endAt}}: {event: TimedEvent}) {
  const progress = (useNow(millisecondsInMinute) - startAt) / (endAt - startAt);
  return <BlockProgress label={t('alarms.list.progress', {title})} progress={progress} />;
}

type Props = {
  item: EventItem;
  /** For an all-day event: its alarm time has passed. */
  hasStarted: boolean;
  onPress(item: EventItem): void;
};

export const EventRow = memo(function EventRow({item, hasStarted, onPress}: Props) {
  const styles = useStyles();
  const regionalSettings = useRegionalSettings();
  const {event} = item;
  const skipReason = getCommonSkipReason(item);
  const isInProgress =
    hasStarted && !event.isAllDay && event.status === 'confirmed' && skipReason !== 'duplicate';
  const alarms = isInProgress ? item.alarms.filter(({kind}) => kind === 'wrapUp') : item.alarms;
  const labels = describeAlarms({...item, alarms}, regionalSettings);

  return (
    <RowPressable onPress={() => onPress(item)} style={isInProgress && styles.inProgressRow}>
      <EventLine
        time={event.isAllDay ? undefined : formatTime(event.startAt, regionalSettings)}
        title={formatEventTitle(event.title)}
        isDimmed={skipReason !== undefined && !isInProgress}
        trailing={isInProgress && <RemainingTimeTag event={event} />}>
        {isInProgress && (
          <View style={styles.progress}>
            <EventProgress event={event} />
          </View>
        )}
        {labels.length > 0 && (
          <View style={styles.labels}>
            {labels.map(({icon, text, spokenText = text}, index) => (
              <View key={index} role="img" aria-label={spokenText} style={styles.label}>
                <Icon name={icon} size={18} color="textSecondary" />
                <Text variant="metadata" color="textSecondary" style={styles.labelText}>
                  {text}
                </Text>
              </View>
            ))}
          </View>
        )}
        {labels.length === 0 && !isInProgress && (
          <Text variant="metadata" color="textSecondary">
            {t(hasStarted ? 'alarms.list.timePassed' : 'alarms.list.notSetYet')}
          </Text>
        )}
      </EventLine>
    </RowPressable>
  );
});

const useStyles = createThemedStyles(colors => ({
  inProgressRow: {backgroundColor: colors.surfacePressed},
  progress: {paddingVertical: spacing.xs},
  labels: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  label: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  labelText: {flexShrink: 1},
}));
