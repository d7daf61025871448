import type {Services} from '../../../src/shared/services';
import type {FakePlatform} from '../createFakePlatform';

export function createFakeTransferServices(_platform: FakePlatform) {
  return {} as Pick<Services, 'files' | 'nearby'>;
}
