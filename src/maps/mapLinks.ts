import {Platform} from 'react-native';

import type {Position} from '@hitoiki/domain';

const coordinates = ({lat, lng}: Position) =>
  `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** Opens the maps app that the phone came with. */
export function walkingDirectionsUrl(to: Position): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates(to)}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates(to)}&travelmode=walking`;
}

/** Works in any browser, for someone who has no app. */
export function placeUrl(place: Position): string {
  return `https://www.google.com/maps/search/?api=1&query=${coordinates(place)}`;
}
