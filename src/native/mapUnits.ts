import type {Camera as GoogleCamera, LatLng} from 'react-native-maps';

import type {Position} from '@hitoiki/domain';

import type {Camera} from '@/services/map';

export const toLatLng = ({lat, lng}: Position): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const toPosition = ({latitude, longitude}: LatLng): Position => ({
  lat: latitude,
  lng: longitude,
});

/** Android throws on a first camera that has no heading or pitch. */
export const toGoogleCamera = ({centre, zoom}: Camera): GoogleCamera => ({
  center: toLatLng(centre),
  zoom,
  heading: 0,
  pitch: 0,
});
