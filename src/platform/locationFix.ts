import type { LocationFix } from './PlatformAdapters';

/** The W3C Geolocation shape, which browsers and the device library share. */
interface Position {
  coords: { latitude: number; longitude: number; accuracy?: number };
  timestamp: number;
}

export const CURRENT_POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 20_000,
  maximumAge: 10_000,
};

export function toLocationFix({ coords, timestamp }: Position): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? null,
    timestamp,
  };
}
