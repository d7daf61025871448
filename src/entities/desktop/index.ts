export {describeDesktopError, describeElapsedTime} from './lib/describeDesktop';
export {isKnownDate} from './lib/isKnownDate';
export {callDesktop, downloadDesktopFile} from './model/callDesktop';
export {DesktopUnavailableError, hasLinkErrorCode} from './model/connectionFailure';
export {
  desktopConnectionsReducer,
  findReconnectedIds,
  isConnected,
  selectConnection,
  selectHasConnectedDesktop,
  selectIsConnected,
} from './model/connectionsSlice';
export {pairDesktop, unpairDesktop, type PairingStatus} from './model/pairDesktop';
export {
  loadPairedDesktops,
  pairedDesktopsReducer,
  renameDesktop,
  selectActionNames,
  selectActiveDesktop,
  selectDesktop,
  selectDesktops,
  setActiveDesktop,
  type PairedDesktop,
} from './model/pairedDesktopsSlice';
export {probeDesktop, probeDesktops} from './model/routeCache';
export {ConnectionBanner} from './ui/ConnectionBanner';
export {useLiveConnection} from './ui/useLiveConnection';
