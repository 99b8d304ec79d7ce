import {useQueryClient} from '@tanstack/react-query';
import {useAtom, useSetAtom, useStore} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {isTooLarge, type Position, type SpotFilters} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import {mapDestinationAtom, setSpotlight} from '@/api/spotlight';
import {useArea} from '@/api/useArea';
import {noteEventAtom} from '@/atoms/analytics';
import {spotFiltersAtom} from '@/atoms/preferences';
import {sessionsCountAtom} from '@/atoms/usage';
import {useLocation} from '@/hooks/useLocation';
import {visibleBounds} from '@/maps/viewport';
import type {Camera} from '@/services/map';

import {nearestPick} from '../nearestPick';
import {lastSearchAtom, type Search, searchAround} from '../searches';
import {useMapCamera} from './useMapCamera';
import {useShownSpots} from './useShownSpots';

/** The card follows the nearest spot until the person chooses for themselves. */
type Selection = 'nearest' | {spotId: string | undefined};

/** What the map and the list share: the search, its spots and the selection. */
export function useFinder() {
  const queryClient = useQueryClient();
  const store = useStore();
  const noteEvent = useSetAtom(noteEventAtom);
  const [search, setSearch] = useAtom(lastSearchAtom);
  const [filters, setFilters] = useAtom(spotFiltersAtom);
  const [selection, setSelection] = useState<Selection>('nearest');
  const view = useMapCamera(search.camera);
  const area = useArea(search.bounds, filters);
  const {spots, spotlightId} = useShownSpots(area.result);

  // A fix that comes late must not pull the map from under the person's finger.
  const awaitedFix = useRef<'launch' | 'asked' | null>('launch');
  const location = useLocation(fix => {
    const isWelcome =
      awaitedFix.current === 'asked' ||
      (awaitedFix.current === 'launch' && !view.hasPersonMoved);
    awaitedFix.current = null;
    if (isWelcome) startAfresh(searchAround(fix));
  });

  // A new session is like a launch: the person is probably somewhere else.
  useEffect(
    () => store.sub(sessionsCountAtom, () => (awaitedFix.current = 'asked')),
    [store],
  );

  function run(next: Search) {
    awaitedFix.current = null;
    view.moveTo(next.camera);
    setSearch(next);
    void area.refresh(next.bounds);
    noteEvent('areaSearched');
  }

  function startAfresh(next: Search) {
    setSpotlight(queryClient, null);
    setSelection('nearest');
    run(next);
  }

  function searchOf(camera: Camera): Search | undefined {
    const bounds = view.size && visibleBounds(camera, view.size);
    return bounds && !isTooLarge(bounds) ? {camera, bounds} : undefined;
  }

  const goToDestination = useEffectEvent(() => {
    const spot = store.get(mapDestinationAtom);
    if (!spot) return;
    setSpotlight(queryClient, spot);
    setSelection({spotId: spot.id});
    run(searchAround(spot));
  });
  useEffect(
    () => store.sub(mapDestinationAtom, () => goToDestination()),
    [store],
  );

  const source = area.result?.source;
  const pick =
    spots && source && location.fix && nearestPick(spots, source, location.fix);
  const selectedId = selection === 'nearest' ? pick?.spotId : selection.spotId;

  return {
    view,
    area,
    location,
    filters,
    spots,
    spotlightId,
    pick,
    selected: spots?.find(spot => spot.id === selectedId),
    select(spot: KnownSpot | undefined) {
      awaitedFix.current = null;
      setSelection({spotId: spot?.id});
      if (spot) view.reveal(spot);
    },
    searchAround: (centre: Position) => startAfresh(searchAround(centre)),
    searchView(camera: Camera) {
      const next = searchOf(camera);
      if (next) startAfresh(next);
      else view.moveTo(camera);
    },
    changeFilters(next: SpotFilters) {
      setFilters(next);
      setSpotlight(queryClient, null);
      setSelection('nearest');
      const here = view.hasPersonMoved && searchOf(view.camera);
      if (!here) return;
      view.moveTo(here.camera);
      setSearch(here);
    },
    locate() {
      if (location.fix) return startAfresh(searchAround(location.fix));
      awaitedFix.current = 'asked';
      location.askAgain();
    },
  };
}

export type Finder = ReturnType<typeof useFinder>;
