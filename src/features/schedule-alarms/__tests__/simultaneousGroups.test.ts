import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {startAlarmApp} from '../../../../test/startAlarmApp';
import {selectRingingGroup} from '../../../entities/alarm';
import {snoozeAlarmGroup, stopAlarmGroup} from '..';

const REVIEW_GROUP_ID = `alarm-${parseTime('13:50')}`;
const MEETING_URL = 'https://meet.jit.si/Planning';

/** The snooze of "Design review" ends at 14:00, when the early alarm of "Planning" is due. */
async function startSnoozedApp() {
  const app = await startAlarmApp([
    createMeeting(),
    createMeeting({
      id: 'planning',
      title: 'Planning',
      startAt: parseTime('14:10'),
      url: MEETING_URL,
    }),
  ]);
  await app.advanceClockTo('13:50');
  await app.store.dispatch(snoozeAlarmGroup(REVIEW_GROUP_ID, parseTime('14:00')));
  return app;
}

it('presents a snooze and an alarm of the same instant as one group that lists every event', async () => {
  const {store, advanceClockTo} = await startSnoozedApp();

  await advanceClockTo('14:00');

  expect(selectRingingGroup(store.getState())).toMatchObject({
    id: REVIEW_GROUP_ID,
    events: [{title: 'Design review'}, {title: 'Planning'}],
    latestSnoozeAt: parseTime('14:10'),
    joinUrl: MEETING_URL,
  });
});

it('ends a snooze and an alarm of the same instant with one stop', async () => {
  const {services, store, advanceClockTo, runTask} = await startSnoozedApp();
  await advanceClockTo('14:00');

  await store.dispatch(stopAlarmGroup(REVIEW_GROUP_ID));
  await runTask();

  expect(services.alarmScheduler.plan.getValue()?.groups).toEqual([]);
});

it('snoozes only the event that has not started when the combined group is snoozed', async () => {
  const {services, store, advanceClockTo, runTask} = await startSnoozedApp();
  await advanceClockTo('14:00');

  await store.dispatch(snoozeAlarmGroup(REVIEW_GROUP_ID, parseTime('14:05')));
  await runTask();

  expect(services.alarmScheduler.plan.getValue()?.groups).toMatchObject([
    {title: 'Planning', snoozedUntil: parseTime('14:05')},
  ]);
});

it('rings the other alarm when the snooze is stopped before their common instant', async () => {
  const {store, advanceClockTo} = await startSnoozedApp();
  await advanceClockTo('13:55');

  await store.dispatch(stopAlarmGroup(REVIEW_GROUP_ID));
  await advanceClockTo('14:00');

  expect(selectRingingGroup(store.getState())?.title).toBe('Planning');
});
