export {describeDesktopError, describeElapsedTime} from './lib/describeDesktop';
export {formatShortDate, formatShortDateTime, isKnownDate} from './lib/desktopDates';
export {callDesktop, downloadDesktopFile} from './model/callDesktop';
export {DesktopUnavailableError, hasLinkErrorCode} from './model/connectionFailure';
export {
  addReconnectListener,
  desktopConnectionsReducer,
  isConnected,
  selectConnection,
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
  selectUnrevokedDesktops,
  setActiveDesktop,
  type PairedDesktop,
} from './model/pairedDesktopsSlice';
export {probeDesktop, probeDesktops} from './model/routeCache';
export {ConnectionBanner} from './ui/ConnectionBanner';
export {useLiveConnection} from './ui/useLiveConnection';
