import Database from 'libsql';
import {RecordTable} from '../RecordTable';
import {RequestLog} from '../RequestLog';
import {requestRecordSchema} from '../stateSchemas';

const REPLY = {result: {isRunning: false}};
const HOUR_MS = 3_600_000;

function createRequestLog() {
  const clock = {now: 0};
  const table = new RecordTable(new Database(':memory:'), 'requests', requestRecordSchema);
  return {clock, table, requestLog: new RequestLog(table, () => clock.now)};
}

it('shares one run between duplicates that arrive while it is running', async () => {
  const {requestLog} = createRequestLog();
  const runRequest = jest.fn(async () => REPLY);

  const replies = await Promise.all([
    requestLog.runOnce('a', runRequest),
    requestLog.runOnce('a', runRequest),
  ]);

  expect(replies).toEqual([REPLY, REPLY]);
  expect(runRequest).toHaveBeenCalledTimes(1);
});

it('prunes only the records that are older than a day', async () => {
  const {clock, table, requestLog} = createRequestLog();

  for (const hour of [0, 2, 25]) {
    clock.now = hour * HOUR_MS;
    await requestLog.runOnce(`request-${hour}`, async () => REPLY);
  }

  expect(table.listRecords().map(record => record.receivedAt / HOUR_MS)).toEqual([2, 25]);
});
