import {millisecondsInMinute} from 'date-fns/constants';
import {ScrollView, StyleSheet, View} from 'react-native';
import {groupByKey} from '../../../entities/alarm';
import {
  DayHeading,
  EventLine,
  formatDayLabel,
  formatEventTitle,
  getUpcomingEvents,
  selectEvents,
} from '../../../entities/calendar';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {
  formatTime,
  toLocalDate,
  useAppSelector,
  useNow,
  useRegionalSettings,
} from '../../../shared/lib';
import {Notice, Stack, Text} from '../../../shared/ui';

const MAX_EVENT_COUNT = 8;

export function UpcomingPane() {
  const now = useNow(millisecondsInMinute);
  const regionalSettings = useRegionalSettings();
  const {timeZone, locale} = regionalSettings;
  const events = getUpcomingEvents(useAppSelector(selectEvents), now).slice(0, MAX_EVENT_COUNT);
  const eventsByDate = groupByKey(events, event => toLocalDate(event.startAt, timeZone));

  return (
    <View style={styles.pane}>
      <View style={styles.header}>
        <Text role="heading" variant="pageTitle">
          {t('alarms.ringing.upcoming')}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {events.length === 0 && <Notice text={t('alarms.ringing.nothingUpcoming')} />}
        {[...eventsByDate].map(([date, dayEvents]) => (
          <Stack key={date}>
            <DayHeading label={formatDayLabel(date, toLocalDate(now, timeZone), locale)} />
            {dayEvents.map(({id, title, startAt}) => (
              <EventLine
                key={id}
                time={formatTime(startAt, regionalSettings)}
                title={formatEventTitle(title)}
              />
            ))}
          </Stack>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, maxWidth: sizes.maxContentWidth},
  header: {minHeight: sizes.header, justifyContent: 'center', paddingHorizontal: spacing.gutter},
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter},
});
