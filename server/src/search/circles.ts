import {boundsAround, geohashCover, type Position} from '@hitoiki/domain';

const CELLS_PER_READ = 40;
const MOST_GROWTH = 6;
const SAFETY_MARGIN = 1.2;

/** The part of a query that keeps it to a circle. */
export function circle(centre: Position, radiusM: number) {
  return {
    centre,
    radiusM,
    cells: geohashCover(boundsAround(centre, radiusM), CELLS_PER_READ),
  };
}

/** A radius likely to hold `wanted` spots, at the density seen so far. */
export function widen(radiusM: number, seen: number, wanted: number): number {
  const growth = SAFETY_MARGIN * Math.sqrt(wanted / seen);
  return radiusM * Math.min(MOST_GROWTH, growth);
}

/** The ground that lies in both sets of geohash prefixes, named once. */
export function sharedCells(first: string[], second: string[]): string[] {
  const within = (cells: string[], others: string[]) =>
    cells.filter(cell => others.some(other => cell.startsWith(other)));

  const shared: string[] = [];
  for (const cell of [
    ...within(first, second),
    ...within(second, first),
  ].sort()) {
    const previous = shared.at(-1);
    if (!previous || !cell.startsWith(previous)) shared.push(cell);
  }
  return shared;
}
