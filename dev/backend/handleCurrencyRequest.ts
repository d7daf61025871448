import type {StubRequest, StubResponse} from '../../test/backend/startStubServer';

const UNITS_PER_EURO: Record<string, number> = {
  AUD: 1.76,
  CAD: 1.61,
  CHF: 0.93,
  CNY: 8.24,
  DKK: 7.46,
  EUR: 1,
  GBP: 0.86,
  INR: 102.4,
  JPY: 172.5,
  NOK: 11.7,
  PLN: 4.25,
  SEK: 11.05,
  USD: 1.16,
};

/** Answers `GET /v2/rate/{base}/{quote}` in the format of Frankfurter. */
export function handleCurrencyRequest({url}: StubRequest): StubResponse {
  const [base = '', quote = ''] = url.pathname.split('/').slice(-2);
  const baseUnits = UNITS_PER_EURO[base];
  const quoteUnits = UNITS_PER_EURO[quote];
  if (baseUnits === undefined || quoteUnits === undefined) {
    return {status: 422, body: {status: 422, message: 'invalid currency'}};
  }
  return {status: 200, body: {base, quote, rate: Number((quoteUnits / baseUnits).toPrecision(5))}};
}
