import {MAX_AREA_SIDE_M} from './limits';

export interface Position {
  lat: number;
  lng: number;
}

/** `west > east` crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Shinjuku Station, Tokyo. */
export const DEFAULT_CENTRE: Position = {lat: 35.6896, lng: 139.7006};

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const sin = (degrees: number) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);

/** Great-circle distance. */
export function metresBetween(a: Position, b: Position): number {
  const haversine =
    sin((b.lat - a.lat) / 2) ** 2 +
    cos(a.lat) * cos(b.lat) * sin((b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function nearestFirst<Place extends Position>(
  places: readonly Place[],
  origin: Position,
): Place[] {
  return places
    .map(place => ({place, metres: metresBetween(origin, place)}))
    .sort((a, b) => a.metres - b.metres)
    .map(({place}) => place);
}

export function formatDistance(metres: number): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

function longitudeSpan({west, east}: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function centreOf(bounds: Bounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + longitudeSpan(bounds) / 2),
  };
}

export function isInside({lat, lng}: Position, bounds: Bounds): boolean {
  const {south, west, north, east} = bounds;
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

/** Width and height in metres, measured through the centre. */
export function sidesOf(bounds: Bounds): {width: number; height: number} {
  return {
    width:
      longitudeSpan(bounds) * METRES_PER_DEGREE * cos(centreOf(bounds).lat),
    height: (bounds.north - bounds.south) * METRES_PER_DEGREE,
  };
}

export function isTooLarge(bounds: Bounds): boolean {
  const {width, height} = sidesOf(bounds);
  return Math.max(width, height) > MAX_AREA_SIDE_M;
}

/** The smallest bounds that hold a circle. */
export function boundsAround({lat, lng}: Position, metres: number): Bounds {
  const radius = metres / METRES_PER_DEGREE;
  const south = Math.max(-90, lat - radius);
  const north = Math.min(90, lat + radius);
  const holdsPole = south === -90 || north === 90;
  if (holdsPole) return {south, west: -180, north, east: 180};
  const reach = Math.asin(sin(radius) / cos(lat)) / RADIANS_PER_DEGREE;
  return {
    south,
    west: wrapLongitude(lng - reach),
    north,
    east: wrapLongitude(lng + reach),
  };
}

export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    {...bounds, east: 180},
    {...bounds, west: -180},
  ];
}
