import {
  createDirectTransport,
  formatDesktopAddress,
  PROBE_TIMEOUT_MS,
  probeAddresses,
  type SendEnvelope,
} from '@keychime/protocol';
import type {Services} from '../../../shared/services';
import {hasLinkErrorCode} from './connectionFailure';

const DISCOVERY_TIMEOUT_MS = 800;

type ProbeTarget = {desktopId: string; addresses: string[]};

/**
 * Runs `exchange` on the known addresses of a desktop and on those that mDNS finds, and resolves with
 * the first authenticated reply. Rejects with a `LinkError`.
 */
export async function probeLocalNetwork<Result>(
  {desktopId, addresses}: ProbeTarget,
  {discovery, http}: Services,
  exchange: (sendEnvelope: SendEnvelope) => Promise<Result>,
): Promise<{address: string; result: Result}> {
  const probeAddress = (address: string) =>
    exchange(createDirectTransport({fetch: http.fetch, address, timeoutMs: PROBE_TIMEOUT_MS}));

  async function probeDiscoveredAddresses() {
    // Many networks block mDNS; the known addresses still work there.
    const discoveredDesktops = await discovery
      .discoverDesktops(DISCOVERY_TIMEOUT_MS)
      .catch(() => []);
    const newAddresses = discoveredDesktops
      .filter(desktop => desktop.desktopId === desktopId)
      .map(({host, port}) => formatDesktopAddress(host, port))
      .filter(address => !addresses.includes(address));
    return probeAddresses(newAddresses, probeAddress);
  }

  const knownProbe = probeAddresses(addresses, probeAddress);
  const discoveredProbe = probeDiscoveredAddresses();
  try {
    return await Promise.any([knownProbe, discoveredProbe]);
  } catch {
    // Both probes failed. Any other error is more specific than `unreachable`.
    return discoveredProbe.catch(error =>
      hasLinkErrorCode(error, 'unreachable') ? knownProbe : Promise.reject(error),
    );
  }
}
