import type {Bounds, Position, SpotFilters} from '@hitoiki/domain';

import type {QueueName} from './routes';

/** The signed-in user's id, or null for a visitor. */
type Viewer = string | null;

const key = (parts: object) => [parts] as const;
const spotList = (list: string, parts?: object) =>
  key({holds: 'spots', list, ...parts});

/** A key is one object, so any subset of its fields selects a family of keys. */
export const queryKeys = {
  everySpotList: key({holds: 'spots'}),
  everyArea: spotList('area'),
  everyQueue: key({holds: 'queue'}),
  everythingOf: (viewer: Viewer) => key({viewer}),
  everythingAbout: (spotId: string) => key({spotId}),
  everyDetailOf: (spotId: string) => key({holds: 'detail', spotId}),

  area: (bounds: Bounds, filters: SpotFilters) =>
    spotList('area', {bounds, filters}),
  textSearch: (text: string, near: Position) => spotList('text', {text, near}),
  spotlight: spotList('spotlight'),
  neighbours: (position: Position) => spotList('neighbours', position),
  favourites: (viewer: Viewer) => spotList('favourites', {viewer}),
  ownSpots: (viewer: Viewer) => spotList('own', {viewer}),

  detail: (spotId: string, viewer: Viewer) =>
    key({holds: 'detail', spotId, viewer}),
  olderComments: (spotId: string, cursor: string | null) =>
    key({holds: 'comments', spotId, cursor}),
  address: (position: Position) => key({holds: 'address', position}),
  queue: (name: QueueName, viewer: Viewer) =>
    key({holds: 'queue', name, viewer}),
};
