import type {LinkReply} from '@keychime/protocol';
import type {RecordTable} from './RecordTable';
import type {RequestRecord} from './stateSchemas';

const RETENTION_MS = 24 * 60 * 60_000;

const UNKNOWN_OUTCOME_REPLY: LinkReply = {
  error: {
    code: 'outcomeUnknown',
    message: 'This request was started, but its reply was not stored',
  },
};

/** Runs a request with side effects once, also across a restart. */
export class RequestLog {
  private readonly runningRequests = new Map<string, Promise<LinkReply>>();

  constructor(
    private readonly table: RecordTable<RequestRecord>,
    private readonly getNow: () => number,
  ) {}

  /**
   * Calls `runRequest`, which must not reject, unless `requestKey` is known; a duplicate gets the
   * first reply. Rejects without the call if `requestKey` cannot be stored.
   */
  async runOnce(requestKey: string, runRequest: () => Promise<LinkReply>): Promise<LinkReply> {
    const record = this.table.getRecord(requestKey);
    if (record) {
      return record.reply ?? this.runningRequests.get(requestKey) ?? UNKNOWN_OUTCOME_REPLY;
    }

    const receivedAt = this.getNow();
    this.table.deleteRecords(stored => stored.receivedAt < receivedAt - RETENTION_MS);
    this.table.putRecord(requestKey, {receivedAt, reply: null});
    const runningRequest = runRequest();
    this.runningRequests.set(requestKey, runningRequest);
    const reply = await runningRequest;
    this.runningRequests.delete(requestKey);
    try {
      this.table.putRecord(requestKey, {receivedAt, reply});
    } catch {
      // The request has run, so its sender needs `reply`. A duplicate gets `outcomeUnknown`.
    }
    return reply;
  }
}
