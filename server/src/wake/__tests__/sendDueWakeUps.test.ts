import {createMemoryRepository} from '../../../../test/backend/createMemoryRepository';
import {DAY_MS, MINUTE_MS} from '../../durations';
import {sendDueWakeUps} from '../sendWakeUps';

async function setUpDueRegistrations(registrationCount: number) {
  const repository = createMemoryRepository();
  const sendPush = jest.fn().mockResolvedValue('sent');
  for (let index = 0; index < registrationCount; index++) {
    await repository.saveRegistration({
      address: `address${index}`,
      mode: 'background',
      apnsDeviceToken: `${index}`,
      nextWakeAt: 0,
      expiresAt: DAY_MS,
    });
  }
  const sendWakeUpsAt = (now: number) =>
    sendDueWakeUps(
      {repository, integrations: {apns: {sendPush}}, getNow: () => now, writeLog: () => {}},
      new AbortController().signal,
    );
  return {repository, sendPush, sendWakeUpsAt};
}

it('wakes each of 250 due phones once within an hour', async () => {
  const {sendPush, sendWakeUpsAt} = await setUpDueRegistrations(250);

  await sendWakeUpsAt(0);
  await sendWakeUpsAt(59 * MINUTE_MS);

  expect(sendPush).toHaveBeenCalledTimes(250);
});

it('deletes a registration that APNs reports as unregistered', async () => {
  const {repository, sendPush, sendWakeUpsAt} = await setUpDueRegistrations(1);
  sendPush.mockResolvedValue('unregistered');

  await sendWakeUpsAt(0);

  expect(await repository.findRegistration('address0', 0)).toBeNull();
});

it('continues after APNs refuses one device token', async () => {
  const {sendPush, sendWakeUpsAt} = await setUpDueRegistrations(150);
  sendPush.mockRejectedValueOnce(new Error('BadDeviceToken'));

  await sendWakeUpsAt(0);

  expect(sendPush).toHaveBeenCalledTimes(150);
});

it('stops after one batch when APNs is throttling', async () => {
  const {sendPush, sendWakeUpsAt} = await setUpDueRegistrations(250);
  sendPush.mockResolvedValue('retryLater');

  await sendWakeUpsAt(0);

  expect(sendPush).toHaveBeenCalledTimes(100);
});

it('retries a throttled wake-up after 15 minutes', async () => {
  const {sendPush, sendWakeUpsAt} = await setUpDueRegistrations(1);
  sendPush.mockResolvedValueOnce('retryLater');
  await sendWakeUpsAt(0);

  await sendWakeUpsAt(15 * MINUTE_MS);

  expect(sendPush).toHaveBeenCalledTimes(2);
});
