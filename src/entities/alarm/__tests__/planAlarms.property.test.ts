import {millisecondsInDay, millisecondsInMinute, minutesInDay} from 'date-fns/constants';
import fc from 'fast-check';
import {createAllDayEvent, createMeeting} from '../../../../test/alarmFixtures';
import {addDaysToDate, toInstant, toLocalDate, toLocalDateTime} from '../../../shared/lib';
import {applyOutcomes, type AlarmOutcome} from '../model/alarmOutcomes';
import {planAlarms} from '../model/planAlarms';
import {getRingAt, isPending, type ScheduledAlarm} from '../model/scheduledAlarm';
import {createRules} from './plannerFixtures';

const PARAMETERS = {seed: 20270111, numRuns: 60};
const SPAN_MINUTES = 2 * minutesInDay;
/** A number is a snooze in minutes. */
const REACTIONS = ['alarmRang', 'alarmStopped', 'alarmMissed', 5, 10, 600] as const;

/** Multiples of five minutes make events, alarms and pause bounds coincide often. */
const createDurationArbitrary = (maxMinutes: number) =>
  fc.nat(maxMinutes / 5).map(stepCount => stepCount * 5 * millisecondsInMinute);

const scenarioArbitrary = fc
  .record({
    // Each origin is shortly before a daylight saving change in one of the zones.
    origin: fc.constantFrom('2027-03-13', '2027-03-27', '2027-04-03', '2027-10-30').map(Date.parse),
    timeZone: fc.constantFrom(
      'Europe/Berlin',
      'America/Los_Angeles',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    ),
    events: fc.array(
      fc.record({
        title: fc.constantFrom('Call', 'Review', 'Lunch'),
        status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'declined', 'cancelled'),
        startMs: createDurationArbitrary(SPAN_MINUTES),
        durationMs: createDurationArbitrary(120),
      }),
      {maxLength: 40, size: 'max'},
    ),
    headsUpOffsets: fc.array(fc.constantFrom(1, 5, 10, 60, 240, 1440), {maxLength: 5}),
    wrapUpOffsets: fc.array(fc.constantFrom(5, 30), {maxLength: 1}),
    pauses: fc.array(
      fc.tuple(createDurationArbitrary(SPAN_MINUTES), createDurationArbitrary(360)),
      {
        maxLength: 3,
      },
    ),
    refreshOffsetsMs: fc.array(fc.nat(SPAN_MINUTES * millisecondsInMinute)),
    reactions: fc.array(fc.constantFrom(...REACTIONS), {
      maxLength: 100,
      size: 'max',
    }),
  })
  .map(({origin, timeZone, events, pauses, ...scenario}) => {
    const firstDate = addDaysToDate(toLocalDate(origin, timeZone), 1);
    const allDayDates = [firstDate, addDaysToDate(firstDate, 1)] as const;
    const timedEvents = events.map(({startMs, durationMs, ...fields}, index) => {
      const startAt = origin + startMs;
      return {...fields, id: `event-${index}`, startAt, endAt: startAt + durationMs};
    });
    return {
      origin,
      allDayDates,
      timedEvents,
      reactions: scenario.reactions,
      refreshInstants: scenario.refreshOffsetsMs.map(offsetMs => origin + offsetMs),
      input: {
        timeZone,
        allDayTime: '08:00',
        events: [...timedEvents.map(createMeeting), createAllDayEvent(...allDayDates)],
        alarmRules: [
          ...createRules('headsUp', scenario.headsUpOffsets),
          ...createRules('wrapUp', scenario.wrapUpOffsets),
        ],
        pauses: pauses.map(([startMs, durationMs]) => {
          const from = origin + startMs;
          return {scope: 'all', from, until: from + durationMs} as const;
        }),
      },
    };
  });

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Plans at every refresh and after every alarm. */
function simulatePhone({origin, input, refreshInstants, reactions}: Scenario) {
  const deliveries: (ScheduledAlarm & {isMissed: boolean})[] = [];
  let maxPendingCount = 0;
  let alarms: ScheduledAlarm[] = [];
  for (let now = origin - 1; now < origin + 4 * millisecondsInDay;) {
    alarms = planAlarms({...input, now, previousAlarms: alarms});
    const pendingAlarms = alarms.filter(alarm => isPending(alarm, now));
    maxPendingCount = Math.max(maxPendingCount, pendingAlarms.length);
    now = Math.min(...pendingAlarms.map(getRingAt), ...refreshInstants.filter(time => time > now));

    for (const alarm of pendingAlarms.filter(candidate => getRingAt(candidate) === now)) {
      const reaction = reactions[deliveries.length] ?? 'alarmStopped';
      const alarmIds = [alarm.id];
      const outcome: AlarmOutcome =
        typeof reaction === 'number'
          ? {type: 'alarmSnoozed', alarmIds, snoozedUntil: now + reaction * millisecondsInMinute}
          : {type: reaction, alarmIds};
      alarms = applyOutcomes(alarms, [outcome]);
      deliveries.push({...alarm, isMissed: reaction === 'alarmMissed'});
    }
  }
  return {deliveries, maxPendingCount};
}

function assertProperty(check: (result: Scenario & ReturnType<typeof simulatePhone>) => void) {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => check({...scenario, ...simulatePhone(scenario)})),
    PARAMETERS,
  );
}

function isPaused({pauses}: Scenario['input'], instant: number): boolean {
  return pauses.some(({from, until}) => from <= instant && instant < until);
}

it('delivers the last early alarm or an alarm at the start of every confirmed, unpaused event', () => {
  assertProperty(({input, timedEvents, deliveries}) => {
    const lastOffsetMs =
      Math.min(
        ...input.alarmRules.flatMap(rule => (rule.kind === 'headsUp' ? rule.offsetMinutes : [])),
      ) * millisecondsInMinute;
    const announcements = deliveries.filter(alarm => {
      const leadMs = alarm.eventStartAt - getRingAt(alarm);
      return leadMs === 0 || (!alarm.isMissed && leadMs > 0 && leadMs <= lastOffsetMs);
    });

    const silentEvents = timedEvents.filter(
      ({status, title, startAt, endAt}) =>
        status === 'confirmed' &&
        !isPaused(input, startAt) &&
        !announcements.some(
          alarm =>
            alarm.eventTitle === title &&
            alarm.eventStartAt === startAt &&
            alarm.eventEndAt === endAt,
        ),
    );
    expect(silentEvents).toEqual([]);
  });
});

it('delivers no alarm twice except after a snooze', () => {
  assertProperty(({deliveries}) => {
    const keys = deliveries.map(
      ({eventTitle, eventStartAt, eventEndAt, kind, fireAt, snoozedUntil}) =>
        [eventTitle, eventStartAt, eventEndAt, kind, fireAt, snoozedUntil].join(),
    );
    expect(keys).toEqual([...new Set(keys)]);
  });
});

it('delivers no snooze after the event start', () => {
  assertProperty(({deliveries}) => {
    expect(deliveries.filter(alarm => (alarm.snoozedUntil ?? 0) > alarm.eventStartAt)).toEqual([]);
  });
});

it('delivers nothing inside a pause or for an unconfirmed event', () => {
  assertProperty(({input, deliveries}) => {
    const excludedIds = input.events.filter(({status}) => status !== 'confirmed').map(({id}) => id);
    expect(
      deliveries.filter(
        alarm => isPaused(input, getRingAt(alarm)) || excludedIds.includes(alarm.eventId),
      ),
    ).toEqual([]);
  });
});

it('delivers an unpaused all-day event at 08:00 local time on each of its days', () => {
  assertProperty(({input, allDayDates, deliveries}) => {
    const unpausedDates = allDayDates.filter(
      date => !isPaused(input, toInstant(date, '08:00', input.timeZone)),
    );
    const localTimes = deliveries
      .filter(({kind}) => kind === 'allDay')
      .map(({fireAt}) => toLocalDateTime(fireAt, input.timeZone));
    expect(localTimes).toEqual(unpausedDates.map(date => `${date}T08:00:00`));
  });
});

it('never has more than 64 pending alarms', () => {
  assertProperty(({maxPendingCount}) => expect(maxPendingCount).toBeLessThanOrEqual(64));
});
