import {BackendError} from '@keychime/protocol';
import {createWakeNotifier} from '../createWakeNotifier';

const TRANSIENT_ERROR = new BackendError('unreachable', 'Network request failed');

function setUpNotifier(error: BackendError) {
  const notifyWakeAddress = jest.fn().mockRejectedValue(error);
  const onError = jest.fn();
  const notifier = createWakeNotifier({notifyWakeAddress});
  const sendNotification = () => notifier.notifyAddress('address', onError);
  return {notifier, notifyWakeAddress, onError, sendNotification};
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('retries a transient failure until an attempt succeeds', async () => {
  const {notifyWakeAddress, onError, sendNotification} = setUpNotifier(TRANSIENT_ERROR);
  await sendNotification();

  notifyWakeAddress.mockResolvedValue(undefined);
  await jest.runAllTimersAsync();

  expect(notifyWakeAddress).toHaveBeenCalledTimes(2);
  expect(onError).not.toHaveBeenCalled();
});

it('reports a transient failure after five retries', async () => {
  const {notifyWakeAddress, onError, sendNotification} = setUpNotifier(TRANSIENT_ERROR);

  await sendNotification();
  await jest.runAllTimersAsync();

  expect(notifyWakeAddress).toHaveBeenCalledTimes(6);
  expect(onError.mock.calls).toEqual([[TRANSIENT_ERROR]]);
});

it('reports an unknown address without a retry', async () => {
  const error = new BackendError('notFound', 'The wake address is not registered');
  const {onError, sendNotification} = setUpNotifier(error);

  await sendNotification();

  expect(onError).toHaveBeenCalledWith(error);
  expect(jest.getTimerCount()).toBe(0);
});

it('keeps one pending retry for concurrent failures of one address', async () => {
  const {sendNotification} = setUpNotifier(TRANSIENT_ERROR);

  await Promise.all([sendNotification(), sendNotification()]);

  expect(jest.getTimerCount()).toBe(1);
});

it('cancels a pending retry on close', async () => {
  const {notifier, sendNotification} = setUpNotifier(TRANSIENT_ERROR);
  await sendNotification();

  notifier.close();

  expect(jest.getTimerCount()).toBe(0);
});
