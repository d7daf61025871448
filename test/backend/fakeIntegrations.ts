import {BackendError, billingPeriodSchema} from '@keychime/protocol';
import type {
  ExchangeRateProvider,
  Geocoder,
  ReceiptVerifier,
  WeatherProvider,
} from '../../server/src/dependencies';

/** Accepts `test-receipt:<month|year>:<expiresAt in epoch milliseconds>`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(token) {
    const match = /^test-receipt:(month|year):(\d+)$/.exec(token);
    if (!match) {
      throw new BackendError('invalidReceipt', 'The token is not a test receipt');
    }
    return {period: billingPeriodSchema.parse(match[1]), expiresAt: Number(match[2])};
  },
};

/** Resolves every place name except "Nowhere". */
export const fakeGeocoder: Geocoder = {
  async findCoordinates(placeName) {
    if (placeName === 'Nowhere') {
      throw new BackendError('unknownPlace', 'No location matches place');
    }
    return {latitude: 52.52, longitude: 13.41};
  },
};

export const fakeWeatherProvider: WeatherProvider = {
  getWeather: async () => ({temperatureCelsius: 2.4, weatherCode: 3}),
};

/** Returns a rate for every currency except "ZZZ". */
export const fakeExchangeRateProvider: ExchangeRateProvider = {
  async getExchangeRate(from, to) {
    if (from === 'ZZZ' || to === 'ZZZ') {
      throw new BackendError('unknownCurrency', 'ZZZ is not a known currency code');
    }
    return 1.25;
  },
};
