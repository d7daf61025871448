import {BackendError} from '@keychime/protocol';
import {z} from 'zod';
import type {ExchangeRateProvider} from '../dependencies';
import {fetchUpstream} from '../http/fetchUpstream';

const rateResponseSchema = z.object({rate: z.number().positive()});

/** Reads daily rates from version 2 of the Frankfurter API. */
export function createFrankfurterClient(baseUrl: string): ExchangeRateProvider {
  return {
    async getExchangeRate(from, to) {
      const url = `${baseUrl}/v2/rate/${from}/${to}`;
      const response = await fetchUpstream('The currency server', url);
      if (response.status === 422) {
        throw new BackendError('unknownCurrency', `${from} or ${to} is not a known currency code`);
      }
      return response.parseBody(rateResponseSchema).rate;
    },
  };
}
