import ngeohash from 'ngeohash';

import {type Bounds, type Position, splitAtAntimeridian} from './geo';
import {MAX_GEOHASHES} from './limits';

/** The longest geohash in common use, so that any prefix can be matched. */
export const GEOHASH_LENGTH = 12;

/** Cells of about 5 m. */
const FINEST_COVER = 9;

export function geohashOf({lat, lng}: Position): string {
  return ngeohash.encode(lat, lng, GEOHASH_LENGTH);
}

/** An upper bound. Listing cells to count them takes seconds on a large box. */
function mostCells(box: Bounds, length: number): number {
  const height = 180 / 2 ** Math.floor((5 * length) / 2);
  const width = 360 / 2 ** Math.ceil((5 * length) / 2);
  const across = (from: number, to: number, size: number) =>
    Math.floor(to / size) - Math.ceil(from / size) + 2;
  return (
    across(box.south, box.north, height) * across(box.west, box.east, width)
  );
}

/** The finest geohash prefixes that cover the bounds in `maxCells` or fewer. */
export function geohashCover(
  bounds: Bounds,
  maxCells: number = MAX_GEOHASHES,
): string[] {
  const boxes = splitAtAntimeridian(bounds);
  const cellsAt = (length: number) =>
    boxes.reduce((sum, box) => sum + mostCells(box, length), 0);

  let length = FINEST_COVER;
  while (length > 1 && cellsAt(length) > maxCells) length -= 1;

  const cells = boxes.flatMap(({south, west, north, east}) =>
    ngeohash.bboxes(south, west, north, east, length),
  );
  return [...new Set(cells)].sort();
}
