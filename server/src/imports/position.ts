import {centreOf, metresBetween, type Position} from '@hitoiki/domain';

import {Fault} from './sheet';

const HEMISPHERES = {
  lat: {any: /^(?:[NS]|北緯|南緯)|[NS]$/i, negative: /S|南/i},
  lng: {any: /^(?:[EW]|東経|西経)|[EW]$/i, negative: /W|西/i},
};

const DECIMAL = /^(\d*\.?\d+(?:e[-+]?\d+)?) ?[°度]?$/i;
const SIXTIETHS = String.raw`([0-5]?\d(?:\.\d+)?)`;
const SEXAGESIMAL = new RegExp(
  String.raw`^(\d+) ?[°度] ?${SIXTIETHS} ?['′’分](?: ?${SIXTIETHS} ?(?:["”秒]|′′|'')?)?$`,
);

/** Degrees as people write them, or NaN. */
export function parseDegrees(written: string, axis: keyof Position): number {
  const {any, negative} = HEMISPHERES[axis];
  // No angle reaches 1,000, so a comma can only be a decimal mark.
  const text = written.normalize('NFKC').replace(',', '.').replace(/^'/, '');
  const sign = /^[-−+]/.exec(text)?.[0] ?? any.exec(text)?.[0] ?? '';
  const size = text.replace(sign, '').trim();

  const [, degrees, minutes = 0, seconds = 0] =
    DECIMAL.exec(size) ?? SEXAGESIMAL.exec(size) ?? [];
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[-−]/.test(sign) || negative.test(sign) ? -angle : angle;
}

export function parsePosition(
  latText: string,
  lngText: string,
): Position | Fault {
  if (!latText && !lngText) return new Fault('it has no position');
  const lat = parseDegrees(latText, 'lat');
  const lng = parseDegrees(lngText, 'lng');
  const fits = (degrees: number, most: number) => Math.abs(degrees) <= most;

  if (!fits(lat, 90)) {
    const hint =
      fits(lat, 180) && fits(lng, 90) ? ' (swapped with the longitude?)' : '';
    return new Fault(`"${latText}" is not a latitude in degrees${hint}`);
  }
  if (!fits(lng, 180))
    return new Fault(`"${lngText}" is not a longitude in degrees`);
  if (lat === 0 && lng === 0)
    return new Fault('0, 0 stands for a missing position');
  return {lat, lng};
}

const WIDEST_SHAPE_M = 1000;

/** Where the pin of a point, a line or an outline goes. */
export function middleOf(corners: (Position | Fault)[]): Position | Fault {
  const [first = new Fault('it has no position')] = corners;
  if (first instanceof Fault || corners.length === 1) return first;

  const least = {...first};
  const most = {...first};
  for (const corner of corners) {
    if (corner instanceof Fault) return corner;
    for (const axis of ['lat', 'lng'] as const) {
      least[axis] = Math.min(least[axis], corner[axis]);
      most[axis] = Math.max(most[axis], corner[axis]);
    }
  }
  return metresBetween(least, most) > WIDEST_SHAPE_M
    ? new Fault(`its shape is more than ${WIDEST_SHAPE_M} m across`)
    : centreOf({
        south: least.lat,
        west: least.lng,
        north: most.lat,
        east: most.lng,
      });
}
