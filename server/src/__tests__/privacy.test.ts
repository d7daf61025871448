import {generateBackendSecret} from '@keychime/protocol';
import {createCertificate} from '../../../test/backend/createCertificate';
import {createTemporaryDirectory} from '../../../test/backend/createTemporaryDirectory';
import {createTestSchema, DATABASE_PREREQUISITE} from '../../../test/backend/createTestSchema';
import {describeWithPrerequisite} from '../../../test/backend/describeWithPrerequisite';
import {startApnsStub} from '../../../test/backend/startApnsStub';
import {startStubServer} from '../../../test/backend/startStubServer';
import {openSocket} from '../../../test/backend/testSockets';
import {closeAfterTest} from './setUpBackend';
import {setUpProduction} from './setUpProduction';

const IP_ADDRESS = /\d+\.\d+\.\d+\.\d+|::1/;
const PAYLOAD = 'payload-marker';
const PLACE = 'ouagadougou';
const LATITUDE = 12.36566;
const WAKE_ADDRESS = generateBackendSecret();
const DEVICE_TOKEN = 'c0ffee'.repeat(11);

/** APNs refuses its first push, and the currency server's body is invalid. */
async function startProviders() {
  const body = {results: [{latitude: LATITUDE}], current: {temperature_2m: 31, weather_code: 0}};
  const values = closeAfterTest(await startStubServer(() => ({status: 200, body})));
  const apns = closeAfterTest(await startApnsStub([{status: 400, reason: 'BadDeviceToken'}]));
  const {directory} = closeAfterTest(createTemporaryDirectory());
  return {
    GEOCODING_URL: values.url,
    WEATHER_URL: values.url,
    CURRENCY_URL: values.url,
    APNS_URL: apns.url,
    APNS_KEY_FILE: createCertificate(directory, 'apns').keyPath,
    APNS_KEY_ID: 'KEY',
    APNS_TEAM_ID: 'TEAM',
  };
}

/** Calls every route of a production process, with successes and failures, and then stops it. */
async function runEveryRoute() {
  const {databaseUrl, dumpRows} = closeAfterTest(await createTestSchema());
  const {startInstance, connectPair} = setUpProduction(databaseUrl);
  const server = await startInstance(await startProviders());
  const {client, relayText, ...identifiers} = await connectPair(server.url);

  await relayText(PAYLOAD);
  await client.getWeather(PLACE);
  await client.registerWakeAddress(WAKE_ADDRESS, {mode: 'instant', apnsDeviceToken: DEVICE_TOKEN});
  await Promise.allSettled([
    client.notifyWakeAddress(WAKE_ADDRESS),
    client.getExchangeRate('EUR', 'USD'),
    client.verifyEntitlement({store: 'appStore', token: PAYLOAD}),
    fetch(`${server.url}/unknown/${identifiers.desktopId}`),
    fetch(`${server.url}/relay/${identifiers.desktopId}`, {method: 'POST', body: PAYLOAD}),
  ]);
  await client.notifyWakeAddress(WAKE_ADDRESS);
  await openSocket(`${server.url}/wake/${WAKE_ADDRESS}/connection`);
  await client.removeWakeAddress(generateBackendSecret());
  await server.close();

  return {
    output: server.getOutput(),
    databaseDump: await dumpRows(),
    identifiers: Object.values(identifiers),
  };
}

describeWithPrerequisite('after a run of every route', DATABASE_PREREQUISITE, () => {
  it('has printed only status and failure lines', async () => {
    const {output} = await runEveryRoute();

    expect(output.trim().split('\n').sort()).toEqual([
      'GET /values/currency failed: The currency server answered with an invalid body',
      expect.stringMatching(/^Listening on port \d+$/),
      'Not configured, and answering 503: googlePlay',
      'POST /wake/:address failed: APNs answered with status 400: BadDeviceToken',
      'Shutting down',
    ]);
  });

  it('has stored no IP address, desktopId, credential, location or payload', async () => {
    const {databaseDump, identifiers} = await runEveryRoute();
    const privateValues = [...identifiers, PAYLOAD, PLACE, String(LATITUDE)];

    expect(databaseDump).toContain(WAKE_ADDRESS);
    expect(databaseDump).not.toMatch(IP_ADDRESS);
    expect(privateValues.filter(value => databaseDump.includes(value))).toEqual([]);
  });
});
