import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {startAlarmApp} from '../../../../test/startAlarmApp';
import {rescheduleAlarms} from '..';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('keeps the alarms after a restart when reading the calendar fails', async () => {
  const {startProcess} = await startAlarmApp([createMeeting()]);
  const {services, runTask} = await startProcess();

  services.calendar.condition.setValue('failing');
  await runTask();

  expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('13:50')]);
});

it('keeps the alarms when the calendar permission is revoked', async () => {
  const {services, runTask} = await startAlarmApp([createMeeting()]);

  services.permissions.setStatus('calendar', 'denied');
  await runTask();

  expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('13:50')]);
});

it('sets the alarm of an event added without the permission once it is granted again', async () => {
  const app = await startAlarmApp([]);
  app.services.permissions.setStatus('calendar', 'denied');
  app.services.calendar.putEvents([createMeeting()]);
  await app.runTask();
  const {services, advanceClockTo, runTask} = await app.startProcess();
  await advanceClockTo('13:55');

  services.permissions.setStatus('calendar', 'granted');
  await runTask();

  expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('14:00')]);
});

it('sets the alarm of a new event when reading the native event queue fails', async () => {
  const {services, store} = await startAlarmApp([]);
  jest.spyOn(services.nativeEvents, 'getPendingEvents').mockRejectedValue(new Error('EIO'));

  services.calendar.putEvents([createMeeting()]);
  await store.dispatch(rescheduleAlarms());

  expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('13:50')]);
});

it('applies a pause while reading the calendar fails', async () => {
  const {services, runTask} = await startAlarmApp([createMeeting()]);
  services.calendar.condition.setValue('failing');

  services.nativeEvents.queueEvent({type: 'pauseRequested', period: 'evening'});
  await runTask();

  expect(services.alarmScheduler.getRingInstants()).toEqual([]);
});

it('rejects the background task when the system refuses the plan', async () => {
  const {services, runTask} = await startAlarmApp([createMeeting()]);

  services.alarmScheduler.isRefusing.setValue(true);

  await expect(runTask()).rejects.toThrow('refuses alarms');
});

describe('with a full storage', () => {
  async function startWithUnstoredAlarm() {
    const app = await startAlarmApp([]);
    app.services.storageCondition.setValue('full');
    app.services.calendar.putEvents([createMeeting()]);
    await app.store.dispatch(rescheduleAlarms());
    return app;
  }

  it('sets the alarm of a new event', async () => {
    const {services} = await startWithUnstoredAlarm();

    expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('13:50')]);
  });

  it('does not silence that alarm when it starts a new process', async () => {
    const {services, store} = await (await startWithUnstoredAlarm()).startProcess();

    services.clock.setNow(parseTime('13:50'));
    await store.dispatch(rescheduleAlarms());

    expect(services.alarmScheduler.getRingingGroups()).toHaveLength(1);
  });

  it('leaves an outcome and a pause request queued', async () => {
    const {services, store} = await startWithUnstoredAlarm();

    services.clock.setNow(parseTime('13:50'));
    services.nativeEvents.queueEvent({type: 'pauseRequested', period: 'hour'});
    await store.dispatch(rescheduleAlarms());

    expect(await services.nativeEvents.getPendingEvents()).toHaveLength(2);
  });
});
