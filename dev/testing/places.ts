import {
  type Bounds,
  DEFAULT_CENTRE,
  METRES_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@hitoiki/domain';

/** The position so many metres north and east of Shinjuku Station, or `from`. */
export function offset(
  northM: number,
  eastM = 0,
  from: Position = DEFAULT_CENTRE,
): Position {
  const shrink = Math.cos(from.lat * RADIANS_PER_DEGREE);
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: wrapLongitude(from.lng + eastM / METRES_PER_DEGREE / shrink),
  };
}

export function areaPath(
  {south, west, north, east}: Bounds,
  more = '',
): string {
  return `/spots?bounds=${[south, west, north, east].join()}${more}`;
}
