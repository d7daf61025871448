import {requestPairing, type DesktopStatus, type PairingLink} from '@keychime/protocol';
import type {AppThunk} from '../../../shared/lib';
import {callDesktop} from './callDesktop';
import {getConnectionFailure, hasLinkErrorCode} from './connectionFailure';
import {connectionChanged} from './connectionsSlice';
import {getStatusFields, removeDesktop, selectDesktop, storeDesktop} from './pairedDesktopsSlice';
import {ensurePhoneKeyPair} from './phoneKeyPair';
import {probeLocalNetwork} from './probeLocalNetwork';
import {dropRoute, probeDesktop} from './routeCache';

export type PairingStatus =
  | 'approved'
  | 'pending'
  | 'refused'
  | 'expired'
  | 'used'
  | 'unreachable'
  | 'noLocalNetwork'
  | 'localNetworkDenied';

type Approval = {link: PairingLink; phoneName: string; address: string; status: DesktopStatus};

const storePairing =
  ({link, phoneName, address, status}: Approval): AppThunk =>
  async (dispatch, getState, {clock, network}) => {
    const previous = selectDesktop(getState(), link.desktopId);
    // A late `unpaired` reply on the previous route must not revoke the new pairing.
    dispatch(dropRoute(link.desktopId));
    await dispatch(
      storeDesktop({
        ...getStatusFields(status),
        id: link.desktopId,
        name: previous?.publicKey === link.desktopPublicKey ? previous.name : link.desktopName,
        publicKey: link.desktopPublicKey,
        phoneName,
        localHost: address,
        homeNetworkId: await network.getNetworkId(),
        lastSeen: clock.getNow(),
        isRevoked: false,
      }),
    );
    dispatch(connectionChanged({desktopId: link.desktopId, status: 'checking'}));
    await dispatch(probeDesktop(link.desktopId));
  };

/**
 * Sends one pairing request, and stores the desktop if it has approved. Repeat it while the status is
 * `pending`. Rejects only if the phone's storage or keychain fails.
 */
export const pairDesktop =
  (link: PairingLink, phoneName: string): AppThunk<Promise<PairingStatus>> =>
  async (dispatch, _getState, services) => {
    const {network, permissions} = services;
    if ((await network.getConnectionType()) !== 'local') {
      return 'noLocalNetwork';
    }
    // On iOS a request fails while the system prompt is open, so the prompt comes first.
    if ((await permissions.requestPermission('localNetwork')) === 'denied') {
      return 'localNetworkDenied';
    }
    const {publicKey} = await dispatch(ensurePhoneKeyPair());
    try {
      const {address, result: reply} = await probeLocalNetwork(link, services, sendEnvelope =>
        requestPairing(link, {publicKey, name: phoneName}, sendEnvelope),
      );
      if (reply.status === 'approved') {
        await dispatch(storePairing({link, phoneName, address, status: reply.desktop}));
      }
      return reply.status;
    } catch (error) {
      // A desktop that has discarded the secret cannot open the request.
      if (hasLinkErrorCode(error, 'rejected')) {
        return 'expired';
      }
      if (hasLinkErrorCode(error, 'unreachable')) {
        return 'unreachable';
      }
      throw error;
    }
  };

/** Removes the pairing from this phone in any case. Resolves to whether the desktop has done so too. */
export const unpairDesktop =
  (desktopId: string): AppThunk<Promise<boolean>> =>
  async dispatch => {
    // A probe detects a desktop that is off sooner than a request on the cached route.
    dispatch(probeDesktop(desktopId));
    const isRemovedOnDesktop = await dispatch(callDesktop(desktopId, 'removePairing', {})).then(
      () => true,
      error => getConnectionFailure(error) === 'unpaired',
    );
    await dispatch(removeDesktop(desktopId));
    dispatch(dropRoute(desktopId));
    return isRemovedOnDesktop;
  };
