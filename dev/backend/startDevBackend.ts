import {
  connectPostgresRepository,
  createForecastClient,
  createFrankfurterClient,
  createGeocodingClient,
} from '@keychime/server';
import {startTestBackend} from '../../test/backend';
import {createMemoryRepository} from '../../test/backend/createMemoryRepository';
import {startStubServer} from '../../test/backend/startStubServer';
import {handleCurrencyRequest} from './handleCurrencyRequest';
import {handleWeatherRequest} from './handleWeatherRequest';

type DevBackendOptions = {
  /** Without it the backend stores its records in memory. */
  databaseUrl?: string;
  getNow?: () => number;
};

function writeLog(message: string): void {
  console.log(`[server] ${message}`);
}

/** Starts the server on loopback. It accepts test receipts and reads values from fake providers. */
export async function startDevBackend({databaseUrl, getNow}: DevBackendOptions = {}) {
  const repository = databaseUrl
    ? await connectPostgresRepository(databaseUrl, writeLog)
    : createMemoryRepository();
  const weatherServer = await startStubServer(handleWeatherRequest);
  const currencyServer = await startStubServer(handleCurrencyRequest);
  const backend = await startTestBackend({
    repository,
    getNow,
    writeLog,
    integrations: {
      geocoding: createGeocodingClient(weatherServer.url),
      weather: createForecastClient(weatherServer.url),
      currency: createFrankfurterClient(currencyServer.url),
    },
  });

  return {
    url: backend.url,
    issueLicence: backend.issueLicence,
    async close() {
      await backend.close();
      await Promise.all([repository.close(), weatherServer.close(), currencyServer.close()]);
    },
  };
}
