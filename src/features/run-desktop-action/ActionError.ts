import type {PairedDesktop} from '../../entities/desktop';

/** Sending the same request again returns its first result instead of running the action twice. */
export type ActionRequest = {
  desktop: PairedDesktop;
  actionName: string;
  text: string;
  requestId: string;
  /** Epoch milliseconds. */
  createdAt: number;
};

/** The recovery that the UI offers after a failure. */
type Recovery = {type: 'fill' | 'subscribe'} | {type: 'retry'; request: ActionRequest};

/** `message` is written for the user. */
export class ActionError extends Error {
  readonly recovery?: Recovery;

  constructor(message: string, recovery?: Recovery) {
    super(message);
    this.name = 'ActionError';
    this.recovery = recovery;
  }
}
