import type {Services} from '../../../src/shared/services';
import type {FakePlatform} from '../createFakePlatform';

export function createFakeAlarmServices(_platform: FakePlatform) {
  return {} as Pick<Services, 'calendar' | 'alarmScheduler' | 'printer'>;
}
