import {useSetAtom} from 'jotai';

import type {KnownSpot} from '@/api/knownSpot';
import {noteEventAtom} from '@/atoms/analytics';
import {tripAtom} from '@/atoms/trip';
import {walkingDirectionsUrl} from '@/maps/mapLinks';
import {useServices} from '@/services/useServices';

import {useOpenLink} from './useOpenLink';

export function useDirections(spot: KnownSpot) {
  const {clock} = useServices();
  const openLink = useOpenLink();
  const setTrip = useSetAtom(tripAtom);
  const noteEvent = useSetAtom(noteEventAtom);

  return async () => {
    // First, because the app may be suspended as soon as the other one opens.
    setTrip({spotId: spot.id, spotName: spot.name, startedAt: clock.now()});
    noteEvent('directionsOpened');
    const didOpen = await openLink(walkingDirectionsUrl(spot));
    if (!didOpen) setTrip(null);
  };
}
