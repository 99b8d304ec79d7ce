import {P} from 'ts-pattern';

import {
  type Bounds,
  boundsAround,
  DEFAULT_CENTRE,
  type Position,
} from '@hitoiki/domain';

import {boundsShape, positionShape} from '@/atoms/shapes';
import {storedAtom} from '@/atoms/storedAtom';
import type {Camera} from '@/services/map';

export interface Search {
  camera: Camera;
  bounds: Bounds;
}

/** Ten minutes on foot, which is a little more than a phone shows at the zoom. */
const WALK_M = 800;
const WALKING_ZOOM = 16;

/** Reaches equally far in every direction, so that it can find the nearest. */
export function searchAround({lat, lng}: Position): Search {
  const centre = {lat, lng};
  return {
    camera: {centre, zoom: WALKING_ZOOM},
    bounds: boundsAround(centre, WALK_M),
  };
}

export const lastSearchAtom = storedAtom<Search>(
  'lastSearch',
  {camera: {centre: positionShape, zoom: P.number}, bounds: boundsShape},
  searchAround(DEFAULT_CENTRE),
);
