import type {AlarmOutcome} from './alarmOutcomes';
import {planAlarms, type PlanningInput} from './planAlarms';
import {parseFireAt, type ScheduledAlarm} from './scheduledAlarm';

/**
 * Reconstructs the alarms that `outcomes` name and `previousAlarms` lacks, which happens after a
 * restart if a plan was set but not stored. The next plan would otherwise silence them.
 */
export function recoverUnstoredAlarms(
  input: PlanningInput,
  outcomes: AlarmOutcome[],
): ScheduledAlarm[] {
  const unknownIds = new Set(outcomes.flatMap(({alarmIds}) => alarmIds));
  input.previousAlarms.forEach(({id}) => unknownIds.delete(id));
  return [...new Set([...unknownIds].map(parseFireAt))]
    .filter(Number.isFinite)
    .flatMap(fireAt =>
      planAlarms({...input, now: fireAt - 1, previousAlarms: []}).filter(
        alarm => alarm.fireAt === fireAt && unknownIds.has(alarm.id),
      ),
    );
}
