import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';
import {fetchValue, getValueQuery} from '..';
import {createTestServices, startTestApp} from '../../../../test/renderApp';
import {buildBlank} from '../../../../test/templateBuilders';

const QUERY = getValueQuery(
  buildBlank('price', {type: 'currency', fromCurrency: 'eur', toCurrency: 'USD'}),
)!;

/** Each response has a rate that is 1 higher than the previous one. */
async function startWithCachedRate(ageMinutes: number) {
  let rate = 0;
  const fetch = async () => Response.json({value: ++rate, fetchedAt: 0});
  const app = await startTestApp(
    createTestServices({http: {backendUrl: 'http://127.0.0.1', fetch}}),
  );
  await app.store.dispatch(fetchValue(QUERY));
  app.services.clock.advanceTime(minutesToMilliseconds(ageMinutes));
  return app;
}

it('returns a value that is 29 minutes old from the cache', async () => {
  const {store} = await startWithCachedRate(29);

  expect(await store.dispatch(fetchValue(QUERY))).toMatchObject({entry: {value: '1'}});
});

it('fetches a value again after 30 minutes', async () => {
  const {store} = await startWithCachedRate(30);

  expect(await store.dispatch(fetchValue(QUERY))).toMatchObject({entry: {value: '2'}});
});

it('returns a value under 24 hours old when offline', async () => {
  const {services, store} = await startWithCachedRate(24 * 60 - 1);
  services.network.currentNetwork.setValue('offline');

  expect(await store.dispatch(fetchValue(QUERY))).toMatchObject({
    entry: {value: '1'},
    failure: 'offline',
  });
});

it('returns no value after 24 hours when offline', async () => {
  const {services, store} = await startWithCachedRate(24 * 60);
  services.network.currentNetwork.setValue('offline');

  expect(await store.dispatch(fetchValue(QUERY))).toEqual({failure: 'offline'});
});

it('reports notConfigured without a backendUrl', async () => {
  const {store} = await startTestApp();

  expect(await store.dispatch(fetchValue(QUERY))).toEqual({failure: 'notConfigured'});
});
