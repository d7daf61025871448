import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useJoinMeeting, useOpenRunningLate} from '../../../features/act-on-event';
import {selectEventsOfAlarms, usePauseMenuItems} from '../../../features/pause-alarms';
import {spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/lib';
import type {AlarmGroup} from '../../../shared/services';
import {Chip, Menu} from '../../../shared/ui';

type Props = {
  group: AlarmGroup;
  /** Resolves to whether the alarm stopped. */
  stopAlarm(): Promise<boolean>;
};

export function EventActions({group, stopAlarm}: Props) {
  const joinMeeting = useJoinMeeting();
  const openRunningLate = useOpenRunningLate();
  const events = useAppSelector(state => selectEventsOfAlarms(state, group.alarmIds), shallowEqual);
  const pauseItems = usePauseMenuItems(events).map(item => ({
    ...item,
    onPress: () => stopAlarmThenRun(item.onPress),
  }));
  const [isPauseMenuOpen, setIsPauseMenuOpen] = useState(false);
  const {joinUrl} = group;

  async function stopAlarmThenRun(action: () => unknown) {
    if (await stopAlarm()) {
      action();
    }
  }

  return (
    <View style={styles.actions}>
      {joinUrl && (
        <Chip
          isPrimary
          icon="video"
          label={t('alarms.join')}
          onPress={() => stopAlarmThenRun(() => joinMeeting(joinUrl))}
        />
      )}
      {group.isRunningLateOffered && (
        <Chip
          label={t('alarms.runningLate.title')}
          onPress={() =>
            stopAlarmThenRun(() => openRunningLate(group.events[0]?.title ?? group.title))
          }
        />
      )}
      {group.isPauseOffered && (
        <Chip label={t('alarms.pause.open')} onPress={() => setIsPauseMenuOpen(true)} />
      )}
      {isPauseMenuOpen && (
        <Menu title={group.title} items={pauseItems} onDismiss={() => setIsPauseMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
