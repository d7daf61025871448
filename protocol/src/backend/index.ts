export * from './BackendError';
export type {BackendClientOptions} from './backendTransport';
export * from './backendUrl';
export * from './createBackendClient';
export * from './identifiers';
export * from './relayFormat';
export * from './routeSchemas';
