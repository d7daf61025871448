import {realpathSync} from 'node:fs';
import {createTemporaryDirectory} from '../../../../test/backend/createTemporaryDirectory';
import {trackResources} from '../../../../test/backend/trackResources';

export const trackResource = trackResources();

/** Returns the real path of a directory that is deleted after the current test. */
export function createTestDirectory(): string {
  return realpathSync(trackResource(createTemporaryDirectory()).directory);
}
