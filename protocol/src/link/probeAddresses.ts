import {LinkError, sealedErrorCodeSchema} from './LinkError';

function isSealedError(error: unknown): boolean {
  return error instanceof LinkError && sealedErrorCodeSchema.safeParse(error.code).success;
}

/**
 * Calls `probeAddress` for all `addresses` at once and settles with the first authenticated reply,
 * which may be a sealed error such as `unpaired`. Without one it rejects with `rejected` if any
 * address refused the envelope, and otherwise with `unreachable`.
 */
export function probeAddresses<Result>(
  addresses: string[],
  probeAddress: (address: string) => Promise<Result>,
): Promise<{address: string; result: Result}> {
  return new Promise((resolve, reject) => {
    let failure = new LinkError('unreachable', `No reply from ${addresses.length} addresses`);
    const probes = [...new Set(addresses)].map(async address => {
      try {
        resolve({address, result: await probeAddress(address)});
      } catch (error) {
        if (isSealedError(error)) {
          reject(error);
        } else if (error instanceof LinkError && error.code === 'rejected') {
          failure = error;
        }
      }
    });
    Promise.all(probes).then(() => reject(failure));
  });
}
