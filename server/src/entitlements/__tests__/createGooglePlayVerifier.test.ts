import {generateKeyPairSync} from 'node:crypto';
import {jwtVerify} from 'jose';
import {
  startStubServer,
  type StubRequest,
  type StubResponse,
} from '../../../../test/backend/startStubServer';
import {trackResources} from '../../../../test/backend/trackResources';
import {createGooglePlayVerifier} from '../createGooglePlayVerifier';

const closeAfterTest = trackResources();
const {privateKey, publicKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
const EXPIRY_TIME = '2027-02-11T14:00:00.123Z';
const LINE_ITEM = {productId: 'paid', expiryTime: EXPIRY_TIME, offerDetails: {basePlanId: 'year'}};
const SUBSCRIPTION = {period: 'year', expiresAt: Date.parse(EXPIRY_TIME)};

function createPurchase(state: string, fields: object = {}): StubResponse {
  return {
    status: 200,
    body: {subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems: [LINE_ITEM], ...fields},
  };
}

function createError(status: number): StubResponse {
  return {status, body: {error: {code: status, message: 'Refused'}}};
}

async function setUpGooglePlay(purchaseResponse: StubResponse) {
  const getPurchase = jest.fn((_request: StubRequest) => purchaseResponse);
  const getAccessToken = jest.fn((_request: StubRequest): StubResponse => ({
    status: 200,
    body: {access_token: 'access', expires_in: 3599, token_type: 'Bearer'},
  }));
  const api = closeAfterTest(await startStubServer(getPurchase));
  const oauth = closeAfterTest(await startStubServer(getAccessToken));
  const {verifyReceipt} = createGooglePlayVerifier({
    apiUrl: api.url,
    serviceAccount: {
      client_email: 'server@example.com',
      private_key: privateKey,
      token_uri: oauth.url,
    },
    isSandbox: false,
    getNow: Date.now,
  });
  return {verifyReceipt, getPurchase, getAccessToken, oauthUrl: oauth.url};
}

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'grants the subscription in state %s',
  async state => {
    const {verifyReceipt} = await setUpGooglePlay(createPurchase(state));

    expect(await verifyReceipt('token')).toEqual(SUBSCRIPTION);
  },
);

it.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'UNSPECIFIED', 'PENDING_PURCHASE_CANCELED'])(
  'grants nothing in state %s',
  async state => {
    const {verifyReceipt} = await setUpGooglePlay(createPurchase(state));

    expect(await verifyReceipt('token')).toBeNull();
  },
);

it.each([{productId: 'other'}, {offerDetails: {basePlanId: 'week'}}])(
  'grants nothing for a line item with %j',
  async fields => {
    const {verifyReceipt} = await setUpGooglePlay(
      createPurchase('ACTIVE', {lineItems: [{...LINE_ITEM, ...fields}]}),
    );

    expect(await verifyReceipt('token')).toBeNull();
  },
);

it('verifies linkedPurchaseToken of a cancelled pending purchase', async () => {
  const {verifyReceipt, getPurchase} = await setUpGooglePlay(createPurchase('ACTIVE'));
  getPurchase.mockReturnValueOnce(
    createPurchase('PENDING_PURCHASE_CANCELED', {linkedPurchaseToken: 'linked'}),
  );

  expect(await verifyReceipt('token')).toEqual(SUBSCRIPTION);
  expect(getPurchase.mock.lastCall?.[0].url.pathname).toMatch(/\/tokens\/linked$/);
});

it('refuses a test purchase in production', async () => {
  const {verifyReceipt} = await setUpGooglePlay(createPurchase('ACTIVE', {testPurchase: {}}));

  await expect(verifyReceipt('token')).rejects.toMatchObject({code: 'invalidReceipt'});
});

it('sends the access token in the Authorization header of a purchase request', async () => {
  const {verifyReceipt, getPurchase} = await setUpGooglePlay(createPurchase('ACTIVE'));

  await verifyReceipt('token');

  expect(getPurchase.mock.lastCall?.[0].headers.authorization).toBe('Bearer access');
});

it('encodes a purchase token with reserved characters as one path segment', async () => {
  const {verifyReceipt, getPurchase} = await setUpGooglePlay(createPurchase('ACTIVE'));

  await verifyReceipt('a/b?c');

  const request = getPurchase.mock.lastCall?.[0];
  expect(request?.url.pathname).toBe(
    '/androidpublisher/v3/applications/app.keychime/purchases/subscriptionsv2/tokens/a%2Fb%3Fc',
  );
});

it('requests the access token with an assertion signed by the service account', async () => {
  const {verifyReceipt, getAccessToken, oauthUrl} = await setUpGooglePlay(createPurchase('ACTIVE'));

  await verifyReceipt('token');

  const form = new URLSearchParams(getAccessToken.mock.lastCall?.[0].body);
  expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect((await jwtVerify(form.get('assertion') ?? '', publicKey)).payload).toMatchObject({
    iss: 'server@example.com',
    aud: oauthUrl,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
});

it('requests one access token for concurrent verifications', async () => {
  const {verifyReceipt, getAccessToken} = await setUpGooglePlay(createPurchase('ACTIVE'));

  await Promise.all([verifyReceipt('first'), verifyReceipt('second')]);

  expect(getAccessToken).toHaveBeenCalledTimes(1);
});

it('renews the access token after status 401', async () => {
  const {verifyReceipt, getPurchase, getAccessToken} = await setUpGooglePlay(
    createPurchase('ACTIVE'),
  );
  getPurchase.mockReturnValueOnce(createError(401));

  expect(await verifyReceipt('token')).toEqual(SUBSCRIPTION);
  expect(getAccessToken).toHaveBeenCalledTimes(2);
});

it('does not cache a failed access token request', async () => {
  const {verifyReceipt, getAccessToken} = await setUpGooglePlay(createPurchase('ACTIVE'));
  getAccessToken.mockReturnValueOnce({status: 400, body: {error: 'invalid_grant'}});

  await expect(verifyReceipt('token')).rejects.toMatchObject({code: 'upstreamFailure'});
  expect(await verifyReceipt('token')).toEqual(SUBSCRIPTION);
});

it('grants nothing for status 410', async () => {
  const {verifyReceipt} = await setUpGooglePlay(createError(410));

  expect(await verifyReceipt('token')).toBeNull();
});

it.each([
  [400, 'invalidReceipt'],
  [404, 'invalidReceipt'],
  [401, 'upstreamFailure'],
  [403, 'upstreamFailure'],
  [503, 'upstreamFailure'],
])('maps status %d to %s', async (status, code) => {
  const {verifyReceipt} = await setUpGooglePlay(createError(status));

  await expect(verifyReceipt('token')).rejects.toMatchObject({code});
});
