import type {FakeServices} from '../fakes/createFakeServices';

export function createBrowserTransferServices(_services: FakeServices) {
  return {};
}
