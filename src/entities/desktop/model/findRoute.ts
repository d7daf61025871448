import {
  createDesktopClient,
  createDirectTransport,
  type DesktopClient,
  type DesktopStatus,
  type SendEnvelope,
} from '@keychime/protocol';
import type {AppThunk} from '../../../shared/lib';
import {
  DesktopUnavailableError,
  getConnectionFailure,
  type ConnectionFailure,
} from './connectionFailure';
import type {PairedDesktop} from './pairedDesktopsSlice';
import {readPhoneKeyPair} from './phoneKeyPair';
import {probeLocalNetwork} from './probeLocalNetwork';
import {sendThroughRelay} from './sendThroughRelay';

export type Route = {
  client: DesktopClient;
  /** The reply to the probe that found this route. */
  status: DesktopStatus;
  /** Absent on the relay, which is the default transport of `client`. */
  direct?: {address: string; networkId: string | null; sendEnvelope: SendEnvelope};
};

/** Resolves to a route, or to a failure on the home network. Away from home it has neither. */
const findDirectRoute =
  (
    desktop: PairedDesktop,
    client: DesktopClient,
  ): AppThunk<Promise<{route?: Route; failure?: ConnectionFailure}>> =>
  async (_dispatch, _getState, services) => {
    const {permissions, network, http} = services;
    if ((await permissions.getStatus('localNetwork')) === 'denied') {
      return {failure: 'localNetworkDenied'};
    }
    const networkId = await network.getNetworkId();
    try {
      const {address, result: status} = await probeLocalNetwork(
        {desktopId: desktop.id, addresses: [desktop.localHost, ...desktop.addresses]},
        services,
        sendEnvelope => client.callMethod('getStatus', {}, {sendEnvelope}),
      );
      const sendEnvelope = createDirectTransport({fetch: http.fetch, address});
      return {route: {client, status, direct: {address, networkId, sendEnvelope}}};
    } catch (error) {
      if (getConnectionFailure(error) !== 'unreachable') {
        throw error;
      }
      return networkId === desktop.homeNetworkId ? {failure: 'unreachable'} : {};
    }
  };

/** Probes the local network and then the relay. `getConnectionFailure` classifies a rejection. */
export const findRoute =
  (desktop: PairedDesktop | undefined): AppThunk<Promise<Route>> =>
  async (dispatch, _getState, {secureStorage, network, clock}) => {
    const phoneKeyPair = await readPhoneKeyPair(secureStorage);
    if (!desktop || desktop.isRevoked || !phoneKeyPair) {
      throw new DesktopUnavailableError('unpaired');
    }
    const connectionType = await network.getConnectionType();
    if (connectionType === 'offline') {
      throw new DesktopUnavailableError('offline');
    }
    const client = createDesktopClient({
      phoneKeyPair,
      desktopPublicKey: desktop.publicKey,
      getNow: () => clock.getNow(),
      sendEnvelope: envelope => dispatch(sendThroughRelay(desktop.id, envelope)),
    });
    const {route, failure} =
      connectionType === 'local' ? await dispatch(findDirectRoute(desktop, client)) : {};
    try {
      return route ?? {client, status: await client.callMethod('getStatus', {})};
    } catch (error) {
      // A cause on the local network is the one to fix; the paid tier would not remove it.
      const hasLocalCause = failure && getConnectionFailure(error) !== 'unpaired';
      throw hasLocalCause ? new DesktopUnavailableError(failure) : error;
    }
  };
