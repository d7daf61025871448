import {groupByKey} from '../lib/groupByKey';
import type {Occurrence} from './listOccurrences';
import type {ScheduledAlarm} from './scheduledAlarm';

type Matcher = (alarm: ScheduledAlarm, occurrence: Occurrence) => boolean;

/** In order of precedence. A sync can give an event a new id, and a user can rename it. */
const MATCHERS: Matcher[] = [
  (alarm, {event, exclusionReason}) => !exclusionReason && alarm.eventId === event.id,
  (alarm, {event, exclusionReason}) =>
    !exclusionReason &&
    alarm.eventTitle === event.title &&
    (alarm.state !== 'skipped' || alarm.snoozedUntil !== undefined),
  (alarm, {event}) => alarm.eventId === event.id,
];

/** Assigns each alarm of `history` to at most one occurrence that has the same start. */
export function matchHistory(history: ScheduledAlarm[], occurrences: Occurrence[]) {
  // An all-day alarm is identified by its date, because its instants depend on the time zone.
  const alarmsByStart = groupByKey(history, alarm => alarm.date ?? alarm.eventStartAt);
  const getCandidates = ({timing}: Occurrence) => alarmsByStart.get(timing.date ?? timing.startAt);
  const occurrencesWithCandidates = occurrences.filter(getCandidates);

  const unmatchedAlarms = new Set(history);
  const histories = new Map<Occurrence, ScheduledAlarm[]>();
  for (const isMatch of MATCHERS) {
    for (const occurrence of occurrencesWithCandidates) {
      for (const alarm of getCandidates(occurrence) ?? []) {
        if (isMatch(alarm, occurrence) && unmatchedAlarms.delete(alarm)) {
          histories.set(occurrence, [...(histories.get(occurrence) ?? []), alarm]);
        }
      }
    }
  }
  return {histories, unmatchedAlarms: [...unmatchedAlarms]};
}
