import {logError, type AppThunk} from '../../../shared/lib';
import {getConnectionFailure, hasLinkErrorCode} from './connectionFailure';
import {connectionChanged} from './connectionsSlice';
import {findRoute, type Route} from './findRoute';
import {getStatusFields, selectDesktop, selectDesktops, updateDesktop} from './pairedDesktopsSlice';

type GetState = () => RootState;

/** Routes hold keys and functions, so they are kept beside each store instead of in its state. */
const routesByStore = new WeakMap<GetState, Map<string, Promise<Route>>>();

function getRoutes(getState: GetState) {
  const routes = routesByStore.get(getState) ?? new Map<string, Promise<Route>>();
  routesByStore.set(getState, routes);
  return routes;
}

const publishRoute =
  (desktopId: string, pendingRoute: Promise<Route>): AppThunk =>
  async (dispatch, getState, {clock}) => {
    const {status, direct} = await pendingRoute;
    if (getRoutes(getState).get(desktopId) !== pendingRoute) {
      return;
    }
    const {indexing} = status;
    dispatch(
      connectionChanged({desktopId, status: direct ? 'home' : 'relay', isProbing: false, indexing}),
    );
    const directFields = direct && {localHost: direct.address, homeNetworkId: direct.networkId};
    const fields = {...getStatusFields(status), ...directFields, lastSeen: clock.getNow()};
    await dispatch(updateDesktop(desktopId, fields)).catch(logError);
  };

/** Drops `failedRoute` and publishes the cause, unless a newer probe has replaced that route. */
export const reportRouteFailure =
  (desktopId: string, failedRoute: Promise<Route>, error: unknown): AppThunk =>
  async (dispatch, getState) => {
    if (getRoutes(getState).get(desktopId) !== failedRoute) {
      return;
    }
    dispatch(dropRoute(desktopId));
    const failure = getConnectionFailure(error);
    if (!failure) {
      logError(error);
    }
    dispatch(
      connectionChanged({
        desktopId,
        status: failure ?? 'unreachable',
        isProbing: false,
        indexing: null,
      }),
    );
    if (hasLinkErrorCode(error, 'unpaired')) {
      await dispatch(updateDesktop(desktopId, {isRevoked: true})).catch(logError);
    }
  };

/** `publication` resolves once the outcome of `route` is in the state. */
const startProbe =
  (desktopId: string): AppThunk<{route: Promise<Route>; publication: Promise<void>}> =>
  (dispatch, getState) => {
    const routes = getRoutes(getState);
    const desktop = selectDesktop(getState(), desktopId);
    const route: Promise<Route> = dispatch(findRoute(desktop)).catch(error => {
      // After a network change, the requests that wait for this probe use the newer one.
      const latestRoute = routes.get(desktopId) ?? route;
      return latestRoute === route ? Promise.reject(error) : latestRoute;
    });
    routes.set(desktopId, route);
    dispatch(connectionChanged({desktopId, isProbing: true}));
    const publication = dispatch(publishRoute(desktopId, route)).catch(error =>
      dispatch(reportRouteFailure(desktopId, route, error)),
    );
    return {route, publication};
  };

/** Returns the cached route or the probe in progress, and otherwise starts a probe. */
export const getRoute =
  (desktopId: string): AppThunk<Promise<Route>> =>
  (dispatch, getState) =>
    getRoutes(getState).get(desktopId) ?? dispatch(startProbe(desktopId)).route;

export const dropRoute =
  (desktopId: string): AppThunk<void> =>
  (_dispatch, getState) => {
    getRoutes(getState).delete(desktopId);
  };

/** Finds the route again and updates the connection and the desktop's status. Never rejects. */
export const probeDesktop =
  (desktopId: string): AppThunk =>
  dispatch =>
    dispatch(startProbe(desktopId)).publication;

export const probeDesktops = (): AppThunk => async (dispatch, getState) => {
  await Promise.all(selectDesktops(getState()).map(({id}) => dispatch(probeDesktop(id))));
};
