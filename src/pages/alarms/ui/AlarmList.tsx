import {useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {DayHeading, formatDayLabel, selectCalendarStatus} from '../../../entities/calendar';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector, useRegionalSettings} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Button, EmptyState} from '../../../shared/ui';
import type {EventItem} from '../model/buildDaySections';
import {useAlarmList} from '../model/useAlarmList';
import {AlarmListHeader} from './AlarmListHeader';
import {EventMenu} from './EventMenu';
import {EventRow} from './EventRow';

function EmptyWeek() {
  const navigation = useAppNavigation();
  // Without a successful read, it is unknown whether the week is empty.
  if (useAppSelector(selectCalendarStatus) !== 'ready') {
    return null;
  }
  return (
    <EmptyState
      illustration="food-drink-coffee"
      title={t('alarms.list.empty')}
      message={t('alarms.list.emptyMessage')}>
      <Button
        variant="secondary"
        label={t('alarms.list.openAgenda')}
        onPress={() => navigation.navigate('Agenda')}
      />
    </EmptyState>
  );
}

export function AlarmList() {
  const regionalSettings = useRegionalSettings();
  const {today, sections, runningPauses, nextAlarm, lastAlarm, hasStarted} = useAlarmList();
  const [menuItem, setMenuItem] = useState<EventItem>();

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={({event}) => event.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({section}) => (
          <DayHeading label={formatDayLabel(section.key, today, regionalSettings.locale)} />
        )}
        renderItem={({item}) => (
          <EventRow item={item} hasStarted={hasStarted(item)} onPress={setMenuItem} />
        )}
        ListHeaderComponent={
          <AlarmListHeader
            nextAlarm={nextAlarm}
            lastAlarm={lastAlarm}
            runningPauses={runningPauses}
            hasEvents={sections.length > 0}
            today={today}
          />
        }
        ListEmptyComponent={EmptyWeek}
      />
      {menuItem && (
        <EventMenu
          event={menuItem.event}
          runningPauses={runningPauses}
          onDismiss={() => setMenuItem(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg},
});
