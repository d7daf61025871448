import {createFakeNearbyTransport} from '../../../test/createFakeNearbyTransport';
import type {FakePlatform} from '../createFakePlatform';
import {createFakeFiles} from './createFakeFiles';

export function createFakeTransferServices(platform: FakePlatform) {
  const nearby = createFakeNearbyTransport();
  nearby.connectReceiver(({fileName}) => platform.recordEffect(`Sent ${fileName} nearby`));
  return {files: createFakeFiles(platform), nearby};
}
