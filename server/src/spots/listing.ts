import {
  fromListedSpot,
  type ListedSpot,
  type Spot,
  toListedSpot,
} from '@hitoiki/domain';

import {publicSpot} from './record';

/**
 * The spot as a list carries it. It is stored with every write, so that making
 * a list is only joining bytes. Changing its shape takes a data migration.
 */
export function listingOf(spot: Spot): string {
  return JSON.stringify(toListedSpot(publicSpot(spot)));
}

export function parseListing(json: Buffer): Spot {
  return fromListedSpot(JSON.parse(json.toString()) as ListedSpot);
}
