import {MIN_RING_DURATION_MS} from '../../../entities/alarm';
import {t} from '../../../shared/i18n';
import type {AlarmGroup} from '../../../shared/services';

export function buildTestGroup(fireAt: number): AlarmGroup {
  const id = `test-${fireAt}`;
  return {
    id,
    alarmIds: [id],
    fireAt,
    expiresAt: fireAt + MIN_RING_DURATION_MS,
    isVibrateOnly: false,
    kindLabel: t('alarms.test.kind'),
    title: t('alarms.test.kind'),
    events: [{title: t('alarms.test.title'), detail: t('alarms.test.detail')}],
    isRunningLateOffered: false,
    isPauseOffered: false,
  };
}
