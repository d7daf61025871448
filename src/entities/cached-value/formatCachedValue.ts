import {
  exchangeRateResponseSchema,
  weatherResponseSchema,
  type BlankDraft,
} from '@keychime/protocol';
import {t} from '../../shared/i18n';
import type {CacheValue} from './cachedValueSlice';

const WMO_CONDITIONS = [
  {name: 'clear', codes: [0]},
  {name: 'mainlyClear', codes: [1]},
  {name: 'partlyCloudy', codes: [2]},
  {name: 'overcast', codes: [3]},
  {name: 'fog', codes: [45, 48]},
  {name: 'drizzle', codes: [51, 53, 55]},
  {name: 'freezingDrizzle', codes: [56, 57]},
  {name: 'rain', codes: [61, 63, 65]},
  {name: 'freezingRain', codes: [66, 67]},
  {name: 'snow', codes: [71, 73, 75, 77]},
  {name: 'rainShowers', codes: [80, 81, 82]},
  {name: 'snowShowers', codes: [85, 86]},
  {name: 'thunderstorm', codes: [95, 96, 99]},
] as const;

function formatWeather(value: unknown, {temperatureUnit}: BlankDraft): string {
  const {temperatureCelsius, weatherCode} = weatherResponseSchema.shape.value.parse(value);
  const temperature =
    temperatureUnit === 'fahrenheit'
      ? `${Math.round(temperatureCelsius * 1.8 + 32)}°F`
      : `${Math.round(temperatureCelsius)}°C`;
  const condition = WMO_CONDITIONS.find(({codes}) => codes.some(code => code === weatherCode));
  return condition ? t(`fill.weather.${condition.name}`, {temperature}) : temperature;
}

function formatConversion(
  value: unknown,
  {amount, toCurrency}: BlankDraft,
  locale: string,
): string {
  const rate = exchangeRateResponseSchema.shape.value.parse(value);
  // Without an amount the result is the rate itself, which two decimals could round to zero.
  const precision = amount === undefined ? {maximumSignificantDigits: 5} : {};
  const currency = toCurrency?.trim().toUpperCase();
  return new Intl.NumberFormat(locale, {style: 'currency', currency, ...precision}).format(
    rate * (amount ?? 1),
  );
}

/** Returns the text that `entry` gives the weather or currency blank `blank`. */
export function formatCachedValue(entry: CacheValue, blank: BlankDraft, locale: string): string {
  const value: unknown = JSON.parse(entry.value);
  return blank.type === 'weather'
    ? formatWeather(value, blank)
    : formatConversion(value, blank, locale);
}
