import {
  type Bounds,
  type Position,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@hitoiki/domain';

import type {Camera} from '@/services/map';

export interface Size {
  width: number;
  height: number;
}

// Web Mercator, scaled so that a unit is a degree of longitude.
const stretch = (lat: number) =>
  Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
const unstretch = (y: number) =>
  Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
const pointsPerDegree = (zoom: number) => (256 * 2 ** zoom) / 360;

export function visibleBounds({centre, zoom}: Camera, size: Size): Bounds {
  const halfWidth = size.width / 2 / pointsPerDegree(zoom);
  const halfHeight = size.height / 2 / pointsPerDegree(zoom);
  return {
    south: unstretch(stretch(centre.lat) - halfHeight),
    west: wrapLongitude(centre.lng - halfWidth),
    north: unstretch(stretch(centre.lat) + halfHeight),
    east: wrapLongitude(centre.lng + halfWidth),
  };
}

/** Points to the right of, and below, the middle of the map. */
export function screenOffset({centre, zoom}: Camera, {lat, lng}: Position) {
  return {
    x: wrapLongitude(lng - centre.lng) * pointsPerDegree(zoom),
    y: (stretch(centre.lat) - stretch(lat)) * pointsPerDegree(zoom),
  };
}

const SLACK_POINTS = 8;
const SLACK_ZOOM = 0.1;

/** Maps round what they are told, so nearly the same is the same. */
export function isSameView(a: Camera, b: Camera): boolean {
  const {x, y} = screenOffset(a, b.centre);
  return (
    Math.hypot(x, y) < SLACK_POINTS && Math.abs(a.zoom - b.zoom) < SLACK_ZOOM
  );
}
