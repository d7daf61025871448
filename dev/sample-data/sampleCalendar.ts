import type {AppStore} from '../../src/app';
import type {FakeServices} from '../fakes/createFakeServices';

export async function loadSampleCalendar(
  _services: FakeServices,
  _store: AppStore,
): Promise<void> {}
