import type {QueryClient} from '@tanstack/react-query';
import {P} from 'ts-pattern';

import {type Area, cachedAreas} from '@/api/areas';
import {queryKeys} from '@/api/queryKeys';
import type {Favourites} from '@/api/useFavourites';
import {viewerAtom} from '@/atoms/account';
import {boundsShape, filtersShape, knownSpotShape} from '@/atoms/shapes';
import type {AtomStore} from '@/atoms/store';
import {readStored, writeStored} from '@/atoms/storedValues';
import {servicesAtom} from '@/services/useServices';

const KEPT_AREAS = 10;

/** A key each, so that a search or a vote rewrites only the areas it changed. */
const AREA_KEYS = Array.from({length: KEPT_AREAS}, (_, slot) => `area${slot}`);
const FAVOURITES_KEY = 'favourites';

const listShape = {spots: P.array(knownSpotShape), fetchedAt: P.number};
const favouritesShape = {...listShape, unlistedIds: P.array(P.string)};
const areaShape = {
  ...listShape,
  bounds: boundsShape,
  filters: filtersShape,
  truncated: P.boolean,
};

const queryKeyOf = (area: Area) => queryKeys.area(area.bounds, area.filters);

/** Loads the last areas and the favourites from the device, and keeps them. */
export function keepOfflineCopies(queryClient: QueryClient, store: AtomStore) {
  const {storage} = store.get(servicesAtom);
  const favouritesKey = () => queryKeys.favourites(store.get(viewerAtom));
  const onDevice = new Map<string, unknown>();

  queryClient.setQueryDefaults(queryKeys.everyArea, {gcTime: Infinity});
  for (const key of AREA_KEYS) {
    const area = readStored<Area>(storage, key, areaShape);
    if (area)
      onDevice.set(key, queryClient.setQueryData(queryKeyOf(area), area));
  }
  queryClient.setQueryData(
    favouritesKey(),
    readStored<Favourites>(storage, FAVOURITES_KEY, favouritesShape),
  );

  function save(key: string, value: unknown) {
    if (onDevice.has(key) && onDevice.get(key) === value) return;
    onDevice.set(key, value);
    if (value) writeStored(storage, key, value);
    else storage.remove(key);
  }

  function saveChanges() {
    const areas = cachedAreas(queryClient);
    for (const old of areas.splice(KEPT_AREAS)) {
      queryClient.removeQueries({
        queryKey: queryKeyOf(old),
        exact: true,
        type: 'inactive',
      });
    }
    const saved = new Set(onDevice.values());
    const unsaved = areas.filter(area => !saved.has(area));
    for (const key of AREA_KEYS) {
      const isCurrent = areas.some(area => area === onDevice.get(key));
      if (!isCurrent) save(key, unsaved.pop());
    }
    save(FAVOURITES_KEY, queryClient.getQueryData(favouritesKey()));
  }

  // Once for a burst of changes, and after the screen has shown them.
  let timer: ReturnType<typeof setTimeout> | undefined;
  queryClient.getQueryCache().subscribe(({type}) => {
    if (type !== 'updated' && type !== 'removed') return;
    clearTimeout(timer);
    timer = setTimeout(saveChanges, 50);
  });
}
