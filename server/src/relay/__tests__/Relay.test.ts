import {EventEmitter} from 'node:events';
import {generateBackendSecret, RELAY_WAIT_MS} from '@keychime/protocol';
import type {WebSocket} from 'ws';
import {DEFAULT_LIMITS} from '../../serverLimits';
import {Relay} from '../Relay';

const DESKTOP_ID = 'desktop';
const ENVELOPE = Buffer.from('envelope');

/** Returns a relay with one exchange, whose result `handleResult` awaits. */
function setUpExchange() {
  const relay = new Relay(DEFAULT_LIMITS, () => 0);
  const socket = Object.assign(new EventEmitter(), {readyState: 1, OPEN: 1, send: jest.fn()});
  const identity = {desktopId: DESKTOP_ID, connectionId: 'connection', paidUntil: Infinity};
  const replyId = generateBackendSecret();
  const handleResult = jest.fn();
  relay.addDesktop(identity, socket as unknown as WebSocket);
  relay.forwardRequest(DESKTOP_ID, replyId, ENVELOPE);
  relay.takeFastResult(DESKTOP_ID, replyId, handleResult);
  const receiveReply = () =>
    socket.emit('message', Buffer.concat([Buffer.from(replyId), ENVELOPE]));
  return {relay, handleResult, receiveReply};
}

const waitForScheduledWrites = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['setImmediate']});
});

afterEach(() => {
  jest.useRealTimers();
});

it('resolves the drain before it writes the last result', async () => {
  const {relay, handleResult, receiveReply} = setUpExchange();
  const drain = relay.drainExchanges();

  receiveReply();
  await drain;

  expect(handleResult).not.toHaveBeenCalled();
  await waitForScheduledWrites();
  expect(handleResult).toHaveBeenCalledWith(ENVELOPE);
});

it('passes only the result if RELAY_WAIT_MS elapses before its scheduled write', async () => {
  const {relay, handleResult, receiveReply} = setUpExchange();
  relay.forwardRequest(DESKTOP_ID, generateBackendSecret(), ENVELOPE);

  receiveReply();
  jest.advanceTimersByTime(RELAY_WAIT_MS);
  await waitForScheduledWrites();

  expect(handleResult.mock.calls).toEqual([[ENVELOPE]]);
});
