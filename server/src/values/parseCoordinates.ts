import {BackendError} from '@keychime/protocol';
import type {Coordinates} from '../dependencies';

const COORDINATE_PAIR = /^([+-]?\d+(?:\.\d+)?)\s*,\s*([+-]?\d+(?:\.\d+)?)$/;

/** Parses `latitude,longitude` in decimal degrees. Returns null for a place name. */
export function parseCoordinates(place: string): Coordinates | null {
  const match = COORDINATE_PAIR.exec(place);
  if (!match) {
    return null;
  }
  const latitude = Number(match[1]);
  const longitude = Number(match[2]);
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    throw new BackendError('unknownPlace', 'Latitude must be within ±90 and longitude within ±180');
  }
  return {latitude, longitude};
}
