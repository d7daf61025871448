import {once} from 'node:events';
import {request} from 'node:http';
import {generateBackendSecret, RELAY_HEADERS} from '@keychime/protocol';
import {openDesktopSocket, openSocket} from '../../../../test/backend/testSockets';
import {closeAfterTest} from '../../__tests__/setUpBackend';
import {DAY_MS} from '../../durations';
import {createRelayTokens} from '../../entitlements/createRelayTokens';
import {setUpRelay} from './setUpRelay';

describe('phone token', () => {
  it('refuses a token signed with another secret', async () => {
    const {clock, relayEnvelope} = await setUpRelay();
    const token = await createRelayTokens('other', Date.now).issuePhoneToken(clock.now + DAY_MS);

    await expect(relayEnvelope({token})).rejects.toMatchObject({code: 'phoneUnpaid'});
  });

  it('refuses a token with the desktop role', async () => {
    const {desktop, relayEnvelope} = await setUpRelay();

    await expect(relayEnvelope({token: String(desktop.token)})).rejects.toMatchObject({
      code: 'phoneUnpaid',
    });
  });

  it('refuses a missing token before the body has arrived', async () => {
    const {url, desktop} = await setUpRelay();
    const headers = {'content-type': 'application/octet-stream', 'content-length': 1000};
    const post = request(`${url}/relay/${desktop.desktopId}`, {method: 'POST', headers});
    closeAfterTest({close: () => post.destroy()});

    post.flushHeaders();
    const [response] = await once(post, 'response');

    expect(response.statusCode).toBe(402);
  });

  it('refuses a previously accepted token after its expiry', async () => {
    const {desktop, clock, createPhoneToken, relayEnvelope} = await setUpRelay();
    desktop.echoRequests();
    const token = await createPhoneToken(clock.now);
    await relayEnvelope({token});

    clock.now += DAY_MS;

    await expect(relayEnvelope({token})).rejects.toMatchObject({code: 'phoneUnpaid'});
  });
});

describe('desktop token', () => {
  it('forwards nothing to a desktop without a token', async () => {
    const {url, relayEnvelope} = await setUpRelay();
    const {desktopId, socket} = await openDesktopSocket(url);
    const onMessage = jest.fn();
    socket.on('message', onMessage);

    await expect(relayEnvelope({desktopId})).rejects.toMatchObject({code: 'desktopUnpaid'});
    expect(onMessage).not.toHaveBeenCalled();
  });

  it("treats a desktop with another desktop's token as unpaid", async () => {
    const {url, desktop, relayEnvelope} = await setUpRelay();

    const {desktopId} = await openDesktopSocket(url, {token: desktop.token});

    await expect(relayEnvelope({desktopId})).rejects.toMatchObject({code: 'desktopUnpaid'});
  });

  it('treats a connected desktop as unpaid once its token expires', async () => {
    const {clock, createPhoneToken, relayEnvelope} = await setUpRelay();

    clock.now += 365 * DAY_MS;

    await expect(relayEnvelope({token: await createPhoneToken()})).rejects.toMatchObject({
      code: 'desktopUnpaid',
    });
  });
});

describe('desktop connection', () => {
  it('refuses a secret that does not derive desktopId', async () => {
    const {url, desktop} = await setUpRelay();
    const headers = {
      [RELAY_HEADERS.desktopSecret]: generateBackendSecret(),
      [RELAY_HEADERS.connectionId]: generateBackendSecret(),
    };

    await expect(
      openSocket(`${url}/relay/${desktop.desktopId}/connection`, {headers}),
    ).rejects.toThrow('401');
  });

  it('replaces the previous socket of the same desktop', async () => {
    const {url, client, desktop} = await setUpRelay();
    const {desktopSecret, token} = desktop;

    const [replacement] = await Promise.all([
      openDesktopSocket(url, {desktopSecret, token}),
      once(desktop.socket, 'close'),
    ]);

    await expect(
      client.checkRelayConnection(desktopSecret, replacement.connectionId),
    ).resolves.toBeUndefined();
    await expect(
      client.checkRelayConnection(desktopSecret, desktop.connectionId),
    ).rejects.toMatchObject({code: 'desktopNotConnected'});
  });
});
