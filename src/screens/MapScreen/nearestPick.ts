import {
  boundsAround,
  centreOf,
  isDoubtful,
  isInside,
  isRecommended,
  metresBetween,
  nearestFirst,
  type Position,
} from '@hitoiki/domain';

import type {Area} from '@/api/areas';
import type {KnownSpot} from '@/api/knownSpot';

export interface NearestPick {
  spotId: string;
  mark: 'nearestUsable' | 'nearest';
}

/** Whether the search would have found any spot this near to the person. */
function isComplete(area: Area, person: Position, metres: number): boolean {
  const {south, west, north, east} = boundsAround(person, metres);
  const fits =
    isInside({lat: south, lng: west}, area.bounds) &&
    isInside({lat: north, lng: east}, area.bounds);
  if (!fits || !area.truncated) return fits;

  const centre = centreOf(area.bounds);
  const reach = Math.max(
    ...area.spots.map(spot => metresBetween(centre, spot)),
  );
  return metresBetween(centre, person) + metres <= reach;
}

/** The spot to send someone to, unless a nearer one might not have loaded. */
export function nearestPick(
  spots: KnownSpot[],
  area: Area,
  person: Position,
): NearestPick | undefined {
  const candidates = nearestFirst(spots, person).filter(
    spot => !isDoubtful(spot),
  );
  const ifSure = (spot: KnownSpot | undefined, mark: NearestPick['mark']) =>
    spot && isComplete(area, person, metresBetween(person, spot))
      ? {spotId: spot.id, mark}
      : undefined;

  return (
    ifSure(candidates.find(isRecommended), 'nearestUsable') ??
    ifSure(candidates[0], 'nearest')
  );
}
