import type {LinkReply} from '@keychime/protocol';
import type {RecordTable} from './RecordTable';
import type {RequestRecord} from './stateSchemas';

const RETENTION_MS = 24 * 60 * 60_000;

const INTERRUPTED_REPLY: LinkReply = {
  error: {code: 'outcomeUnknown', message: 'The daemon stopped while this request was running'},
};

/** Runs a request with side effects once, also across a restart. */
export class RequestLog {
  private readonly runningRequests = new Map<string, Promise<LinkReply>>();

  constructor(
    private readonly table: RecordTable<RequestRecord>,
    private readonly getNow: () => number,
  ) {}

  /** Calls `runRequest` unless `requestKey` is known; a duplicate gets the first reply. */
  async runOnce(requestKey: string, runRequest: () => Promise<LinkReply>): Promise<LinkReply> {
    const record = this.table.getRecord(requestKey);
    if (record) {
      return record.reply ?? this.runningRequests.get(requestKey) ?? INTERRUPTED_REPLY;
    }

    const receivedAt = this.getNow();
    this.table.deleteRecords(stored => stored.receivedAt < receivedAt - RETENTION_MS);
    this.table.putRecord(requestKey, {receivedAt, reply: null});
    const runningRequest = runRequest();
    this.runningRequests.set(requestKey, runningRequest);
    try {
      const reply = await runningRequest;
      this.table.putRecord(requestKey, {receivedAt, reply});
      return reply;
    } finally {
      this.runningRequests.delete(requestKey);
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.runningRequests.values());
  }
}
