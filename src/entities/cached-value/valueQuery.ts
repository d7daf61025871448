import {exchangeRateQuerySchema, weatherQuerySchema, type BlankDraft} from '@keychime/protocol';

export type ValueQuery = {cacheKey: string} & (
  {type: 'weather'; place: string} | {type: 'currency'; from: string; to: string}
);

/** Returns undefined unless `blank` is a weather or currency blank with valid parameters. */
export function getValueQuery(blank: BlankDraft): ValueQuery | undefined {
  if (blank.type === 'weather') {
    const {data} = weatherQuerySchema.safeParse({place: blank.location});
    return data && {type: 'weather', ...data, cacheKey: `weather:${data.place.toLowerCase()}`};
  }
  if (blank.type === 'currency') {
    const {data} = exchangeRateQuerySchema.safeParse({
      from: blank.fromCurrency,
      to: blank.toCurrency,
    });
    return data && {type: 'currency', ...data, cacheKey: `currency:${data.from}:${data.to}`};
  }
  return undefined;
}
