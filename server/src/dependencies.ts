import {BackendError, type BillingPeriod, type WeatherValue} from '@keychime/protocol';
import type {Repository} from './storage/Repository';

export type Subscription = {period: BillingPeriod; expiresAt: number};

export type ReceiptVerifier = {
  /** Returns null if the purchase grants nothing. Throws `invalidReceipt` if it is not genuine. */
  verifyReceipt(token: string, renewalInfo?: string): Promise<Subscription | null>;
};

export type LicenceVerifier = {
  /** Throws `invalidLicence` if the key is not genuine or is bound to another desktop. */
  verifyLicence(licenceKey: string, desktopId: string): Promise<Subscription>;
};

export type PushKind = 'background' | 'alert';

export type PushSender = {
  /** Throws `upstreamFailure` for a refusal that a retry would not change. */
  sendPush(deviceToken: string, kind: PushKind): Promise<'sent' | 'unregistered' | 'retryLater'>;
};

export type Coordinates = {latitude: number; longitude: number};

export type Geocoder = {findCoordinates(placeName: string): Promise<Coordinates>};

export type WeatherProvider = {getWeather(coordinates: Coordinates): Promise<WeatherValue>};

export type ExchangeRateProvider = {getExchangeRate(from: string, to: string): Promise<number>};

/** An absent integration is not configured, and its routes answer 503. */
export type Integrations = {
  appStore?: ReceiptVerifier;
  googlePlay?: ReceiptVerifier;
  licences?: LicenceVerifier;
  apns?: PushSender;
  geocoding?: Geocoder;
  weather?: WeatherProvider;
  currency?: ExchangeRateProvider;
};

export type ServerDependencies = {
  repository: Repository;
  integrations: Integrations;
  /** Returns epoch milliseconds. */
  getNow: () => number;
  /** `message` must have no IP address, desktopId, wake address, location or payload. */
  writeLog: (message: string) => void;
};

export function requireIntegration<Name extends keyof Integrations>(
  integrations: Integrations,
  name: Name,
): NonNullable<Integrations[Name]> {
  const integration = integrations[name];
  if (!integration) {
    throw new BackendError('notConfigured', `The ${name} integration is not configured`);
  }
  return integration;
}
