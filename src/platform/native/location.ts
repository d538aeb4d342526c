import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { CoarseLocation, Coordinates } from '@platform';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 10 * 60_000 };

function readPosition(): Promise<Coordinates | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
      () => resolve(null),
      POSITION_OPTIONS,
    );
  });
}

export function createCoarseLocation(): CoarseLocation {
  // The library's own request includes precise location on Android, and can hang on iOS.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  const permission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  return {
    requestPermission: async () => (await request(permission)) === RESULTS.GRANTED,
    getCoordinates: async () =>
      (await check(permission)) === RESULTS.GRANTED ? readPosition() : null,
  };
}
