import type {StubRequest, StubResponse} from '../../test/backend/startStubServer';

const CITIES = [
  {name: 'Amsterdam', latitude: 52.37, longitude: 4.89, temperature: 6.1, weatherCode: 53},
  {name: 'Berlin', latitude: 52.52, longitude: 13.41, temperature: 2.4, weatherCode: 3},
  {name: 'Dublin', latitude: 53.33, longitude: -6.25, temperature: 7.6, weatherCode: 80},
  {name: 'Edinburgh', latitude: 55.95, longitude: -3.2, temperature: 4.2, weatherCode: 45},
  {name: 'Lisbon', latitude: 38.72, longitude: -9.13, temperature: 15.3, weatherCode: 0},
  {name: 'London', latitude: 51.51, longitude: -0.13, temperature: 8.2, weatherCode: 61},
  {name: 'Madrid', latitude: 40.42, longitude: -3.7, temperature: 11.4, weatherCode: 1},
  {name: 'Manchester', latitude: 53.48, longitude: -2.24, temperature: 6.8, weatherCode: 63},
  {name: 'New York', latitude: 40.71, longitude: -74.01, temperature: 1.1, weatherCode: 2},
  {name: 'Oslo', latitude: 59.91, longitude: 10.75, temperature: -6.3, weatherCode: 73},
  {name: 'Paris', latitude: 48.85, longitude: 2.35, temperature: 7.3, weatherCode: 2},
  {name: 'Rome', latitude: 41.89, longitude: 12.51, temperature: 12.9, weatherCode: 1},
  {name: 'San Francisco', latitude: 37.77, longitude: -122.42, temperature: 13, weatherCode: 45},
  {name: 'Sydney', latitude: -33.87, longitude: 151.21, temperature: 27.4, weatherCode: 95},
  {name: 'Tokyo', latitude: 35.69, longitude: 139.69, temperature: 9.1, weatherCode: 0},
];

function searchCities(query: string): StubResponse {
  const prefix = query.replace(/,.*/, '').toLowerCase();
  const results = CITIES.filter(({name}) => name.toLowerCase().startsWith(prefix)).map(
    ({name, latitude, longitude}) => ({name, latitude, longitude}),
  );
  return {status: 200, body: prefix.length >= 3 && results.length > 0 ? {results} : {}};
}

/** Answers with the weather of the nearest sample city. */
function getForecast(latitude: number, longitude: number): StubResponse {
  const getDistance = (city: (typeof CITIES)[number]) =>
    Math.hypot(city.latitude - latitude, city.longitude - longitude);
  const {temperature, weatherCode} = CITIES.reduce((nearest, city) =>
    getDistance(city) < getDistance(nearest) ? city : nearest,
  );
  return {status: 200, body: {current: {temperature_2m: temperature, weather_code: weatherCode}}};
}

/** Answers in the formats of Open-Meteo's geocoding and forecast servers. */
export function handleWeatherRequest({url}: StubRequest): StubResponse {
  const query = url.searchParams;
  return url.pathname === '/v1/search'
    ? searchCities(query.get('name') ?? '')
    : getForecast(Number(query.get('latitude')), Number(query.get('longitude')));
}
