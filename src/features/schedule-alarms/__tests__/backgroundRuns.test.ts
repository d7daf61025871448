import {createHourlyMeetings, createMeeting, parseTime} from '../../../../test/alarmFixtures';
import {startAlarmApp} from '../../../../test/startAlarmApp';
import {rescheduleAlarms} from '..';

afterEach(() => jest.useRealTimers());

it('sets the plan in a new process whose timers never fire', async () => {
  const {startProcess} = await startAlarmApp([]);
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

  const {services, runTask} = await startProcess();
  services.calendar.putEvents([createMeeting()]);
  await runTask();

  expect(services.alarmScheduler.getRingInstants()).toEqual([parseTime('13:50')]);
});

it('sets the start alarm before it settles when setPlan reports a missed early alarm', async () => {
  const {services, store} = await startAlarmApp([createMeeting()]);
  const {alarmScheduler} = services;
  jest
    .spyOn(alarmScheduler, 'setPlan')
    .mockImplementationOnce(async () => alarmScheduler.powerOffUntil(parseTime('13:55')));

  await store.dispatch(rescheduleAlarms());

  expect(alarmScheduler.getRingInstants()).toEqual([parseTime('14:00')]);
});

describe('the first run after two weeks', () => {
  async function runAfterTwoWeeks() {
    const {startProcess} = await startAlarmApp(createHourlyMeetings(450));
    const {services, runTask} = await startProcess();
    services.clock.setNow(parseTime('13:55', 25));
    await runTask();
    return services;
  }

  it('refills the plan to 64 alarms', async () => {
    const {alarmScheduler} = await runAfterTwoWeeks();

    expect(alarmScheduler.getRingInstants()).toHaveLength(64);
  });

  it('sets a start alarm for an event whose early alarm was past the limit', async () => {
    const {alarmScheduler} = await runAfterTwoWeeks();

    expect(alarmScheduler.getRingInstants()[0]).toBe(parseTime('14:00', 25));
  });
});
