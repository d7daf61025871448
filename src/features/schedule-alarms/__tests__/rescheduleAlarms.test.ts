import {createCalendar} from '../../../../dev/fakes/alarms/calendarFactories';
import {createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {startAlarmApp} from '../../../../test/startAlarmApp';
import {addEarlyAlarm, selectAlarms} from '../../../entities/alarm';
import {setCalendarEnabled} from '../../../entities/calendar';
import {rescheduleAlarms, snoozeAlarmGroup, stopAlarmGroup} from '..';

const getGroupId = (time: string) => `alarm-${parseTime(time)}`;

describe('native outcomes', () => {
  it('rings nothing more after a stop at 13:50 and a restart at 13:51', async () => {
    const {store, advanceClockTo, startProcess} = await startAlarmApp([createMeeting()]);
    await advanceClockTo('13:50');
    await store.dispatch(stopAlarmGroup(getGroupId('13:50')));
    await advanceClockTo('13:51');

    const {services, runTask} = await startProcess();
    await runTask();

    expect(services.alarmScheduler.plan.getValue()?.groups).toEqual([]);
  });

  it('rings at 14:00 when the phone was off from before 13:50 until 13:55', async () => {
    const {services, runTask} = await startAlarmApp([createMeeting()]);

    services.alarmScheduler.powerOffUntil(parseTime('13:55'));
    await runTask();

    expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('14:00')]);
  });

  it('rings at 13:58 while the 13:50 alarm is ignored', async () => {
    const {services, store, advanceClockTo} = await startAlarmApp([createMeeting()]);
    await store.dispatch(addEarlyAlarm(2));
    await advanceClockTo('13:50');

    await advanceClockTo('13:58');

    expect(await services.alarmScheduler.getRingingGroupIds()).toEqual([getGroupId('13:58')]);
  });

  it('rings once at the start when two alarms of one event are snoozed until then', async () => {
    const {services, store, advanceClockTo, runTask} = await startAlarmApp([createMeeting()]);
    await store.dispatch(addEarlyAlarm(2));

    for (const time of ['13:50', '13:58']) {
      await advanceClockTo(time);
      await store.dispatch(snoozeAlarmGroup(getGroupId(time), parseTime('14:00')));
    }
    await runTask();

    expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('14:00')]);
  });

  it('records an alarm that rang until its event ended as unanswered', async () => {
    const {store, advanceClockTo} = await startAlarmApp([createMeeting()]);
    await advanceClockTo('13:50');

    await advanceClockTo('15:00');

    expect(selectAlarms(store.getState())).toMatchObject([{state: 'stopped', isUnanswered: true}]);
  });

  it('acknowledges outcomes and leaves other native events queued', async () => {
    const {services, store} = await startAlarmApp([createMeeting()]);
    services.nativeEvents.queueEvent({type: 'contentShared', content: {text: 'Hello'}});
    services.clock.setNow(parseTime('13:50'));

    await store.dispatch(rescheduleAlarms());

    expect(await services.nativeEvents.getPendingEvents()).toMatchObject([{type: 'contentShared'}]);
  });
});

describe('queued pauses', () => {
  it.each(['nextEvent', 'evening'] as const)(
    'sets the plan of a %s pause before the background task settles',
    async period => {
      const {services, runTask} = await startAlarmApp([createMeeting()]);

      services.nativeEvents.queueEvent({type: 'pauseRequested', period});
      await runTask();

      expect(services.alarmScheduler.getRingInstants()).toEqual([]);
    },
  );

  it('skips the later alarms of an event that was paused on the native screen', async () => {
    const {services, store, advanceClockTo, runTask} = await startAlarmApp([createMeeting()]);
    await store.dispatch(addEarlyAlarm(2));
    await advanceClockTo('13:50');
    const alarmIds = services.alarmScheduler.getRingingGroups().flatMap(group => group.alarmIds);

    services.nativeEvents.queueEvent({type: 'eventPauseRequested', alarmIds});
    await runTask();

    expect(services.alarmScheduler.plan.getValue()?.groups).toEqual([]);
  });
});

describe('calendars', () => {
  it('sets no alarm for a holiday calendar by default', async () => {
    const {services} = await startAlarmApp([createMeeting({calendarId: 'holidays'})]);

    expect(services.alarmScheduler.getRingInstants()).toEqual([]);
  });

  it('has no alarm of a disabled calendar in the native plan after a restart', async () => {
    const {store, runTask, startProcess} = await startAlarmApp([createMeeting()]);
    await store.dispatch(setCalendarEnabled(createCalendar('work', 'Work'), false));
    await runTask();

    const {services} = await startProcess();

    expect(services.alarmScheduler.getRingInstants()).toEqual([]);
  });

  it('keeps ringing a chosen calendar whose id changes', async () => {
    const {services, runTask} = await startAlarmApp([createMeeting()]);

    services.calendar.calendars.setValue([createCalendar('resynced', 'Work')]);
    services.calendar.putEvents([createMeeting({calendarId: 'resynced'})]);
    await runTask();

    expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('13:50')]);
  });

  it('ends with the newer events when a slow run overlaps a later one', async () => {
    const {services, store} = await startAlarmApp([createMeeting()]);
    const movedEvent = createMeeting({startAt: parseTime('14:30')});
    let laterRun = Promise.resolve();
    jest.spyOn(services.calendar, 'getEvents').mockImplementationOnce(async () => {
      services.calendar.putEvents([movedEvent]);
      laterRun = store.dispatch(rescheduleAlarms());
      await new Promise(resolve => setImmediate(resolve));
      return [createMeeting()];
    });

    await store.dispatch(rescheduleAlarms());
    await laterRun;

    expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('14:20')]);
  });

  it('writes no event data to the storage that system backups include', async () => {
    const {services, runTask} = await startAlarmApp([createMeeting()]);

    services.nativeEvents.queueEvent({type: 'pauseRequested', period: 'nextEvent'});
    await runTask();

    const records = await services.storage.getMany(await services.storage.getAllKeys());
    expect(JSON.stringify(records)).not.toMatch(/review/);
  });
});
