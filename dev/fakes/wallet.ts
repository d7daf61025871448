import type {WalletResult} from '../../src/shared/services';
import type {FakePlatform} from './createFakePlatform';
import {createFakeState} from './fakeState';

export function createFakeWallet({stateStorage, recordEffect}: FakePlatform) {
  const walletResult = createFakeState<WalletResult>(stateStorage, 'walletResult', 'added');
  const receivedPasses: Uint8Array[] = [];
  return {
    walletResult,
    receivedPasses,
    async addPass(bytes: Uint8Array) {
      receivedPasses.push(bytes);
      recordEffect(`The wallet received a pass of ${bytes.length} bytes`);
      return walletResult.getValue();
    },
  };
}
