import type {FakeServices} from '../fakes/createFakeServices';

export function createBrowserAlarmServices(_services: FakeServices) {
  return {};
}
