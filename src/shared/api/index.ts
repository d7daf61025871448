import {BackendError, createBackendClient, type BackendClient} from '@keychime/protocol';
import type {Http} from '../services';

/** Throws a `BackendError` with the code `notConfigured` if this build has no backend. */
export function getBackendClient({backendUrl, fetch}: Http): BackendClient {
  if (backendUrl === null) {
    throw new BackendError('notConfigured', 'This build has no backendUrl');
  }
  return createBackendClient({backendUrl, fetch});
}
