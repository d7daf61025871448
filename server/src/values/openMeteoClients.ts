import {BackendError} from '@keychime/protocol';
import {z} from 'zod';
import type {Geocoder, WeatherProvider} from '../dependencies';
import {fetchUpstream} from '../http/fetchUpstream';

// The JSON is generated from protobuf, which omits an empty list and a zero.
const searchResponseSchema = z.object({
  results: z
    .array(z.object({latitude: z.number().default(0), longitude: z.number().default(0)}))
    .default([]),
});

const forecastResponseSchema = z.object({
  current: z.object({temperature_2m: z.number(), weather_code: z.int()}),
});

export function createGeocodingClient(baseUrl: string): Geocoder {
  return {
    async findCoordinates(placeName) {
      const query = new URLSearchParams({name: placeName, count: '1', language: 'en'});
      const response = await fetchUpstream('The geocoding server', `${baseUrl}/v1/search?${query}`);
      const [coordinates] = response.parseBody(searchResponseSchema).results;
      if (!coordinates) {
        throw new BackendError('unknownPlace', 'No location matches place');
      }
      return coordinates;
    },
  };
}

export function createForecastClient(baseUrl: string): WeatherProvider {
  return {
    async getWeather({latitude, longitude}) {
      const query = `latitude=${latitude}&longitude=${longitude}&current=temperature_2m,weather_code`;
      const response = await fetchUpstream('The weather server', `${baseUrl}/v1/forecast?${query}`);
      if (response.status === 400) {
        throw new BackendError('unknownPlace', 'The weather server has no data for place');
      }
      const {current} = response.parseBody(forecastResponseSchema);
      return {temperatureCelsius: current.temperature_2m, weatherCode: current.weather_code};
    },
  };
}
