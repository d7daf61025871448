import {randomUUID} from 'node:crypto';
import {decodeJwt} from 'jose';
import {setUpBackend} from '../../__tests__/setUpBackend';
import {issueLicenceKey} from '../licenceKeys';

const FREE_ENTITLEMENT = {tier: 'free', period: null, expiresAt: null, token: null};
const expiresAt = Date.parse('2027-02-11T14:23:45Z');
const desktopId = randomUUID();

describe('store receipt', () => {
  const receipt = {store: 'googlePlay', token: `test-receipt:month:${expiresAt}`} as const;

  it('returns the period and the exact expiry', async () => {
    const {client} = await setUpBackend();

    const entitlement = await client.verifyEntitlement(receipt);

    expect(entitlement).toMatchObject({tier: 'paid', period: 'month', expiresAt});
  });

  it('returns a token with only a role and the next UTC midnight', async () => {
    const {client} = await setUpBackend();

    const entitlement = await client.verifyEntitlement(receipt);

    expect(decodeJwt(String(entitlement.token))).toEqual({
      role: 'phone',
      exp: Date.parse('2027-02-12T00:00Z') / 1000,
    });
  });

  it('returns the free tier at the expiry', async () => {
    const {client, clock} = await setUpBackend();
    const token = `test-receipt:month:${clock.now}`;

    expect(await client.verifyEntitlement({store: 'appStore', token})).toEqual(FREE_ENTITLEMENT);
  });

  it('reports notConfigured for a store that is not configured', async () => {
    const {client} = await setUpBackend({integrations: {appStore: undefined}});

    await expect(client.verifyEntitlement({store: 'appStore', token: 'a'})).rejects.toMatchObject({
      code: 'notConfigured',
    });
  });
});

describe('licence key', () => {
  it('returns a token bound to desktopId for a key pasted with white space', async () => {
    const {client, issueLicence} = await setUpBackend();
    const licenceKey = ` ${await issueLicence({expiresAt, desktopId})}\r\n`;

    const {token} = await client.verifyEntitlement({licenceKey, desktopId});

    expect(decodeJwt(String(token))).toEqual({
      role: 'desktop',
      sub: desktopId,
      exp: expiresAt / 1000,
    });
  });

  it('returns the free tier for an expired key', async () => {
    const {client, clock, issueLicence} = await setUpBackend();
    const licenceKey = await issueLicence({expiresAt: clock.now});

    expect(await client.verifyEntitlement({licenceKey, desktopId})).toEqual(FREE_ENTITLEMENT);
  });

  it('refuses a key bound to another desktop', async () => {
    const {client, issueLicence} = await setUpBackend();
    const licenceKey = await issueLicence({desktopId: randomUUID()});

    await expect(client.verifyEntitlement({licenceKey, desktopId})).rejects.toThrow(
      'another desktop',
    );
  });

  it('refuses a key signed with another secret', async () => {
    const {client} = await setUpBackend();
    const licenceKey = await issueLicenceKey('another secret', {period: 'year', expiresAt});

    await expect(client.verifyEntitlement({licenceKey, desktopId})).rejects.toMatchObject({
      code: 'invalidLicence',
    });
  });
});
