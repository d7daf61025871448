import {createEmitter} from '../dev/fakes/fakeState';
import type {OutgoingFile} from '../src/shared/services';

/** A `NearbyTransport` that delivers each file to every connected receiver. */
export function createFakeNearbyTransport() {
  const deliveries = createEmitter<OutgoingFile>();
  return {
    connectReceiver: deliveries.subscribe,
    sendFile: async (file: OutgoingFile) => deliveries.emit(file),
  };
}
