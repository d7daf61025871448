import {readFileSync} from 'node:fs';
import {createAppStoreSigner} from '../../../../test/backend/createAppStoreSigner';
import {closeAfterTest, setUpBackend} from '../../__tests__/setUpBackend';
import {createAppStoreVerifier} from '../createAppStoreVerifier';

const INVALID_RECEIPT = {code: 'invalidReceipt'};

function setUpAppStore({isSandbox = false} = {}) {
  const {rootCertificatePath, ...signer} = closeAfterTest(createAppStoreSigner());
  const rootCertificate = readFileSync(rootCertificatePath);
  return {...signer, ...createAppStoreVerifier({rootCertificate, appAppleId: 1, isSandbox})};
}

it.each(['month', 'year'])('returns the period and expiry of the %s product', async period => {
  const {signTransaction, verifyReceipt} = setUpAppStore();
  const token = await signTransaction({
    productId: `app.keychime.paid.${period}`,
    expiresDate: 5000,
  });

  expect(await verifyReceipt(token)).toEqual({period, expiresAt: 5000});
});

it.each([
  ['is revoked', {revocationDate: 1}],
  ['is for another product', {productId: 'app.keychime.other'}],
  ['has no expiry', {expiresDate: undefined}],
])('grants nothing for a transaction that %s', async (_condition, fields) => {
  const {signTransaction, verifyReceipt} = setUpAppStore();

  expect(await verifyReceipt(await signTransaction(fields))).toBeNull();
});

it('answers with the paid tier until the end of a billing grace period', async () => {
  const {signTransaction, signRenewalInfo, verifyReceipt} = setUpAppStore();
  const {client, clock} = await setUpBackend({integrations: {appStore: {verifyReceipt}}});

  const entitlement = await client.verifyEntitlement({
    store: 'appStore',
    token: await signTransaction({expiresDate: clock.now - 1000}),
    renewalInfo: await signRenewalInfo({gracePeriodExpiresDate: clock.now + 1000}),
  });

  expect(entitlement).toMatchObject({tier: 'paid', expiresAt: clock.now + 1000});
});

it.each([
  {originalTransactionId: '2000'},
  {environment: 'Sandbox'},
  {gracePeriodExpiresDate: undefined},
  {gracePeriodExpiresDate: 4000},
])('keeps the expiry of the transaction for renewal info with %p', async fields => {
  const {signTransaction, signRenewalInfo, verifyReceipt} = setUpAppStore();
  const token = await signTransaction({expiresDate: 5000});
  const renewalInfo = await signRenewalInfo({gracePeriodExpiresDate: 9000, ...fields});

  expect(await verifyReceipt(token, renewalInfo)).toMatchObject({expiresAt: 5000});
});

it('ignores renewal info with a chain from another root certificate', async () => {
  const {signTransaction, verifyReceipt} = setUpAppStore();
  const token = await signTransaction({expiresDate: 5000});
  const renewalInfo = await setUpAppStore().signRenewalInfo({gracePeriodExpiresDate: 9000});

  expect(await verifyReceipt(token, renewalInfo)).toMatchObject({expiresAt: 5000});
});

it.each([{bundleId: 'com.example'}, {environment: 'Sandbox'}, {environment: 'Xcode'}])(
  'refuses a transaction with %j in production',
  async fields => {
    const {signTransaction, verifyReceipt} = setUpAppStore();

    await expect(verifyReceipt(await signTransaction(fields))).rejects.toMatchObject(
      INVALID_RECEIPT,
    );
  },
);

it('accepts a sandbox transaction on a sandbox server', async () => {
  const {signTransaction, verifyReceipt} = setUpAppStore({isSandbox: true});

  expect(await verifyReceipt(await signTransaction({environment: 'Sandbox'}))).not.toBeNull();
});

it('refuses a chain from another root certificate', async () => {
  const token = await setUpAppStore().signTransaction();

  await expect(setUpAppStore().verifyReceipt(token)).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses a payload that its signature does not cover', async () => {
  const {signTransaction, verifyReceipt} = setUpAppStore();
  const [header, , signature] = (await signTransaction({expiresDate: 1})).split('.');
  const [, payload] = (await signTransaction()).split('.');

  await expect(verifyReceipt(`${header}.${payload}.${signature}`)).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

it('refuses the receipt of the development billing fake', async () => {
  const {verifyReceipt} = setUpAppStore();

  await expect(verifyReceipt('test-receipt:year:4102444800000')).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});
