import type {AppThunk} from '../../shared/lib';

/** How one area of the app takes part in start-up and in the background task. */
export type AppModule = {
  /** Reads stored state. A rejection aborts start-up, which can be retried. */
  loadState?(): AppThunk;
  /** Subscribes to services and to the store. Runs once, after every module has loaded. */
  startListeners?(): AppThunk<void>;
  /** Runs at launch, on return to the foreground and on every wake-up, beside the other modules. */
  refreshState?(): AppThunk;
};
