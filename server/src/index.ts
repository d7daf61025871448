export {connectPostgresRepository} from './storage/connectPostgresRepository';
export {createFrankfurterClient} from './values/createFrankfurterClient';
export {createForecastClient, createGeocodingClient} from './values/openMeteoClients';
