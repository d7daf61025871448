import {isPauseOfEvent, removePause, type Pause} from '../../../entities/alarm';
import {findJoinUrl, formatEventTitle} from '../../../entities/calendar';
import {useJoinMeeting} from '../../../features/act-on-event';
import {usePauseMenuItems} from '../../../features/pause-alarms';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import type {CalendarEvent} from '../../../shared/services';
import {Menu, useErrorReporting, type MenuItem} from '../../../shared/ui';

type Props = {event: CalendarEvent; runningPauses: Pause[]; onDismiss(): void};

export function EventMenu({event, runningPauses, onDismiss}: Props) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const reportErrors = useErrorReporting();
  const joinMeeting = useJoinMeeting();
  const pauseItems = usePauseMenuItems([event]);
  const eventTitle = formatEventTitle(event.title);
  const joinUrl = findJoinUrl(event);
  const pause = runningPauses.find(candidate => isPauseOfEvent(candidate, event));

  const items: MenuItem[] = [];
  if (joinUrl) {
    items.push({label: t('alarms.join'), icon: 'video', onPress: () => joinMeeting(joinUrl)});
  }
  if (!event.isAllDay) {
    items.push({
      label: t('alarms.runningLate.title'),
      icon: 'message',
      onPress: () => navigation.navigate('RunningLate', {eventTitle}),
    });
  }
  if (pause) {
    items.push({
      label: t('alarms.pause.resume'),
      icon: 'play',
      onPress: () => reportErrors(() => dispatch(removePause(pause))),
    });
  } else {
    items.push(...pauseItems);
  }

  return <Menu title={eventTitle} items={items} onDismiss={onDismiss} />;
}
