import Supercluster from 'supercluster';

import {type Position, statusOf} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';

/** From here in, every spot shows its own icon. */
const STREET_ZOOM = 17;
const OVERLAP_POINTS = 44;

export interface Cluster extends Position {
  id: string;
  count: number;
  hasVerified: boolean;
  /** The zoom at which it comes apart. */
  opensAt: number;
}

/** Groups pins that would overlap. Warnings and `keepApart` always show. */
export function clusterSpots(
  spots: KnownSpot[],
  zoom: number,
  keepApart: (string | undefined)[],
) {
  const foldable = spots.filter(
    spot => statusOf(spot) !== 'warning' && !keepApart.includes(spot.id),
  );
  const index = new Supercluster<{spot: KnownSpot}>({
    radius: OVERLAP_POINTS,
    extent: 256,
    maxZoom: STREET_ZOOM - 1,
  }).load(
    foldable.map(spot => ({
      type: 'Feature',
      properties: {spot},
      geometry: {type: 'Point', coordinates: [spot.lng, spot.lat]},
    })),
  );

  const folded = new Set<KnownSpot>();
  const clusters: Cluster[] = [];
  for (const {properties, geometry} of index.getClusters(
    [-180, -90, 180, 90],
    zoom,
  )) {
    if (!('cluster_id' in properties)) continue;
    const members = index
      .getLeaves(properties.cluster_id, Infinity)
      .map(leaf => leaf.properties.spot);
    const [lng, lat] = geometry.coordinates as [number, number];
    members.forEach(spot => folded.add(spot));
    clusters.push({
      // Named after a member, so that it stays the same marker between searches.
      id: `cluster-${members.map(spot => spot.id).sort()[0]}`,
      lat,
      lng,
      count: members.length,
      hasVerified: members.some(spot => statusOf(spot) === 'verified'),
      opensAt: index.getClusterExpansionZoom(properties.cluster_id),
    });
  }
  return {clusters, singles: spots.filter(spot => !folded.has(spot))};
}
