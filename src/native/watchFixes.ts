import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import {MINUTE_MS, SECOND_MS} from '@hitoiki/domain';

import type {Fix} from '@/services/location';

const OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 10,
  interval: 5 * SECOND_MS,
  maximumAge: MINUTE_MS,
  timeout: 10 * SECOND_MS,
};

/** Only one at a time: the library gives overlapping watches the same id. */
export function watchFixes(
  onFix: (fix: Fix) => void,
  onFailure: (isRefusal: boolean) => void,
): () => void {
  const found = ({coords}: GeolocationResponse) =>
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
    });
  // Only the message tells a restriction on iOS from a lack of signal.
  const failed = ({code, message, PERMISSION_DENIED}: GeolocationError) =>
    onFailure(code === PERMISSION_DENIED || message.includes('not authorized'));

  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default uses GPS alone: no fix indoors, or with coarse permission.
    locationProvider: 'playServices',
  });
  // After a refusal, a new watch on iOS stays silent, and only this says why.
  // It comes first because it ends any watch that is running.
  if (Platform.OS === 'ios') {
    Geolocation.getCurrentPosition(found, failed, OPTIONS);
  }
  const id = Geolocation.watchPosition(found, failed, OPTIONS);
  return () => Geolocation.clearWatch(id);
}
