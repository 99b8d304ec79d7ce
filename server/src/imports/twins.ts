import {
  areNamesSimilar,
  boundsAround,
  DUPLICATE_RADIUS_M,
  geohashCover,
  metresBetween,
  nearestFirst,
  type Position,
  type SpotFields,
} from '@hitoiki/domain';

import {NO_NAME} from './candidate';
import type {Neighbour} from './store';

type Place = Pick<SpotFields, 'name' | 'lat' | 'lng'>;

/** A circle touches at most four cells that are wider than it. */
const cellsAround = (position: Position) =>
  geohashCover(boundsAround(position, DUPLICATE_RADIUS_M), 4);

function areTwins(a: Place, b: Place): boolean {
  return (
    metresBetween(a, b) <= DUPLICATE_RADIUS_M &&
    (a.name === NO_NAME ||
      b.name === NO_NAME ||
      areNamesSimilar(a.name, b.name))
  );
}

/** For each place, the id of its nearest twin, if it has one. */
export async function findTwins(
  places: Place[],
  neighboursIn: (cells: string[]) => Promise<Neighbour[]>,
): Promise<(string | undefined)[]> {
  const searches = places.map(place => ({place, cells: cellsAround(place)}));
  const byCell = new Map<string, Neighbour[]>(
    searches.flatMap(({cells}) => cells.map(cell => [cell, []])),
  );
  for (const neighbour of await neighboursIn([...byCell.keys()])) {
    byCell.get(neighbour.cell)?.push(neighbour);
  }

  return searches.map(({place, cells}) => {
    const twins = cells.flatMap(
      cell => byCell.get(cell)?.filter(other => areTwins(place, other)) ?? [],
    );
    return nearestFirst(twins, place)[0]?.id;
  });
}
