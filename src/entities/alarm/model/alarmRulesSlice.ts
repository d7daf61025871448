import {minutesInDay} from 'date-fns/constants';
import {z} from 'zod';
import {createId, createStoredSlice} from '../../../shared/lib';

export const offsetMinutesSchema = z.int().min(1).max(minutesInDay);

const alarmRuleSchema = z.object({
  id: z.string(),
  kind: z.enum(['headsUp', 'wrapUp']),
  offsetMinutes: offsetMinutesSchema,
});

export type AlarmRule = z.infer<typeof alarmRuleSchema>;

function createRule(kind: AlarmRule['kind'], offsetMinutes: number): AlarmRule {
  return alarmRuleSchema.parse({id: createId(), kind, offsetMinutes});
}

function omitEarlyAlarm(rules: AlarmRule[], offsetMinutes: number): AlarmRule[] {
  return rules.filter(rule => rule.kind !== 'headsUp' || rule.offsetMinutes !== offsetMinutes);
}

const slice = createStoredSlice({
  name: 'alarmRules',
  storageName: 'storage',
  schema: z.array(alarmRuleSchema),
  initialState: [createRule('headsUp', 10)],
});

export const {reducer: alarmRulesReducer, loadState: loadAlarmRules} = slice;

export const addEarlyAlarm = (offsetMinutes: number) =>
  slice.updateState(rules => [
    ...omitEarlyAlarm(rules, offsetMinutes),
    createRule('headsUp', offsetMinutes),
  ]);

export const removeEarlyAlarm = (offsetMinutes: number) =>
  slice.updateState(rules => omitEarlyAlarm(rules, offsetMinutes));

/** A null `offsetMinutes` turns the end-of-event alarm off. */
export const setWrapUpOffset = (offsetMinutes: number | null) =>
  slice.updateState(rules => [
    ...rules.filter(rule => rule.kind !== 'wrapUp'),
    ...(offsetMinutes === null ? [] : [createRule('wrapUp', offsetMinutes)]),
  ]);

export const selectAlarmRules = (state: RootState) => state.alarmRules;
