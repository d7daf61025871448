import {ScrollView, StyleSheet, View} from 'react-native';
import {stopAlarmGroup} from '../../../features/schedule-alarms';
import {sizes, spacing} from '../../../shared/config';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import type {AlarmGroup} from '../../../shared/services';
import {
  SplitRow,
  SpringPressable,
  Stack,
  Text,
  useAnnouncement,
  useColors,
  useErrorReporting,
} from '../../../shared/ui';
import {Countdown, CurrentTime} from './Clocks';
import {EventActions} from './EventActions';
import {PulsingBell} from './PulsingBell';
import {SnoozeButtons} from './SnoozeButtons';

/** The bell takes the height that the text and the buttons leave, within these bounds. */
const BELL_DIAMETERS = {min: 96, max: 192};
const CONTROLS_HEIGHT = 480;
const EVENT_HEIGHT = 72;

export function AlarmPane({group, height}: {group: AlarmGroup; height: number}) {
  const dispatch = useAppDispatch();
  const reportErrors = useErrorReporting();
  const {foreground} = useColors();
  const freeHeight = height - CONTROLS_HEIGHT - group.events.length * EVENT_HEIGHT;
  const stopAlarm = () =>
    reportErrors(() => dispatch(stopAlarmGroup(group.id)), t('alarms.ringing.actionFailed'));
  useAnnouncement(`${group.kindLabel}: ${group.title}`);

  return (
    <View style={styles.pane}>
      <SplitRow style={styles.header}>
        <Text role="heading" variant="sectionLabel" color="textSecondary">
          {group.kindLabel}
        </Text>
        {group.countdown && <CurrentTime />}
      </SplitRow>

      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          {freeHeight >= BELL_DIAMETERS.min && (
            <PulsingBell diameter={Math.min(freeHeight, BELL_DIAMETERS.max)} />
          )}
          {group.countdown ? <Countdown {...group.countdown} /> : <CurrentTime isLarge />}
          <Stack style={styles.events}>
            {group.events.map(({title, detail}, index) => (
              <View key={index} accessible>
                <Text variant="headline" numberOfLines={3} style={styles.centered}>
                  {title}
                </Text>
                <Text color="textSecondary" numberOfLines={2} style={styles.centered}>
                  {detail}
                </Text>
              </View>
            ))}
            <EventActions group={group} stopAlarm={stopAlarm} />
          </Stack>
        </View>
        {group.latestSnoozeAt !== undefined && (
          <SnoozeButtons groupId={group.id} latestSnoozeAt={group.latestSnoozeAt} />
        )}
      </ScrollView>

      <SpringPressable
        onPress={stopAlarm}
        style={[styles.stopButton, {backgroundColor: foreground}]}>
        <Text variant="pageTitle" color="background">
          {t('alarms.ringing.stop')}
        </Text>
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, maxWidth: sizes.maxContentWidth},
  header: {minHeight: sizes.header, alignContent: 'center', paddingHorizontal: spacing.gutter},
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter},
  summary: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md},
  events: {alignSelf: 'stretch'},
  centered: {textAlign: 'center'},
  stopButton: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.gutter,
    borderRadius: sizes.radius,
  },
});
