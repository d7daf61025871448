import {createHourlyMeetings, createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {startAlarmApp} from '../../../../test/startAlarmApp';
import {setWrapUpOffset} from '../../../entities/alarm';
import {updateSettings} from '../../../entities/settings';

it('rings alarms of the same instant as one group that lists every event', async () => {
  const {services} = await startAlarmApp([
    createMeeting({location: 'Room 4'}),
    createMeeting({id: 'school', title: 'School run'}),
  ]);

  expect(services.alarmScheduler.plan.getValue()?.groups).toMatchObject([
    {
      title: 'Design review, School run',
      events: [{detail: '14:00–15:00 · Room 4'}, {detail: '14:00–15:00'}],
      latestSnoozeAt: parseTime('14:00'),
      expiresAt: parseTime('15:00'),
    },
  ]);
});

it('makes an end-of-event alarm vibrate-only and gives it no snooze', async () => {
  const {services, store, runTask} = await startAlarmApp([createMeeting()]);

  await store.dispatch(setWrapUpOffset(5));
  await runTask();

  expect(services.alarmScheduler.plan.getValue()?.groups[1]).toMatchObject({
    fireAt: parseTime('14:55'),
    isVibrateOnly: true,
    latestSnoozeAt: undefined,
  });
});

it('sounds when an end-of-event alarm coincides with an early alarm', async () => {
  const {services, store, runTask} = await startAlarmApp([
    createMeeting(),
    {title: 'Next', startAt: parseTime('15:00'), endAt: parseTime('16:00')},
  ]);

  await store.dispatch(setWrapUpOffset(10));
  await runTask();

  expect(services.alarmScheduler.plan.getValue()?.groups[1]).toMatchObject({
    title: 'Next, Design review',
    isVibrateOnly: false,
  });
});

it('rings the start alarm of an event without duration', async () => {
  const startAt = parseTime('09:03');
  const {services, advanceClockTo} = await startAlarmApp([
    createMeeting({startAt, endAt: startAt}),
  ]);

  await advanceClockTo('09:04');

  expect(services.alarmScheduler.getRingingGroups()).toHaveLength(1);
});

it('switches the countdown to the overlapping event that ends first, and back', async () => {
  const {services} = await startAlarmApp([
    createMeeting(),
    {title: 'Workshop', startAt: parseTime('13:00'), endAt: parseTime('17:00')},
  ]);

  expect(services.alarmScheduler.plan.getValue()?.countdowns).toMatchObject([
    {title: 'Design review', showAt: parseTime('14:00')},
    {title: 'Workshop', showAt: parseTime('13:00')},
    {title: 'Workshop', showAt: parseTime('15:00')},
  ]);
});

it('sets a new plan without a wake-up when rampSeconds changes', async () => {
  const {services, store} = await startAlarmApp([]);
  const nextPlan = new Promise(resolve => services.alarmScheduler.plan.subscribe(resolve));

  await store.dispatch(updateSettings({rampSeconds: 5}));

  expect(await nextPlan).toMatchObject({rampSeconds: 5});
});

describe('completeUntil', () => {
  it('is the end of the planning range when every event has its alarms', async () => {
    const {services} = await startAlarmApp([createMeeting()]);

    expect(services.alarmScheduler.plan.getValue()?.completeUntil).toBe(
      Date.parse('2027-02-10T09:00Z'),
    );
  });

  it('is the 64th alarm when the limit is reached', async () => {
    const {services} = await startAlarmApp(createHourlyMeetings(70));

    expect(services.alarmScheduler.plan.getValue()?.completeUntil).toBe(parseTime('04:50', 14));
  });

  it('is the last alarm when the calendar permission is revoked', async () => {
    const {services, runTask} = await startAlarmApp([createMeeting()]);

    services.permissions.setStatus('calendar', 'denied');
    await runTask();

    expect(services.alarmScheduler.plan.getValue()?.completeUntil).toBe(parseTime('13:50'));
  });

  it('is absent when the phone has no calendar', async () => {
    const {services, runTask} = await startAlarmApp([]);

    services.calendar.calendars.setValue([]);
    await runTask();

    expect(services.alarmScheduler.plan.getValue()?.completeUntil).toBeUndefined();
  });
});
