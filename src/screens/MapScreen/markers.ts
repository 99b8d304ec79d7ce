import type {TFunction} from 'i18next';

import {type Position, type Status, statusOf} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import type {PinName} from '@/assets/pins';
import type {MapMarker} from '@/services/map';

import type {Cluster} from './clusterSpots';

const LAYERS: Record<Status | 'here' | 'cluster' | 'selected', number> = {
  here: 0,
  needsCheck: 1,
  verified: 2,
  cluster: 3,
  warning: 4,
  selected: 5,
};

/** The picture for this count reads "9+". */
const LARGEST_CLUSTER_PICTURE = 10;

export function spotMarker(
  t: TFunction,
  spot: KnownSpot,
  isSelected: boolean,
): MapMarker {
  const status = statusOf(spot);
  return {
    id: spot.id,
    lat: spot.lat,
    lng: spot.lng,
    picture: isSelected ? `${status}Selected` : status,
    label: `${spot.name}, ${t(`status.${status}`)}`,
    layer: LAYERS[isSelected ? 'selected' : status],
  };
}

export function clusterMarker(t: TFunction, cluster: Cluster): MapMarker {
  const {id, lat, lng, count, hasVerified} = cluster;
  const status: Status = hasVerified ? 'verified' : 'needsCheck';
  return {
    id,
    lat,
    lng,
    picture:
      `${status}Cluster${Math.min(count, LARGEST_CLUSTER_PICTURE)}` as PinName,
    label: t(hasVerified ? 'map.clusterWithVerified' : 'map.cluster', {
      size: count,
    }),
    layer: LAYERS.cluster,
  };
}

export function hereMarker(t: TFunction, {lat, lng}: Position): MapMarker {
  return {
    id: 'here',
    lat,
    lng,
    picture: 'here',
    label: t('map.youAreHere'),
    layer: LAYERS.here,
  };
}
