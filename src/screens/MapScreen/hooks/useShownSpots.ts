import {useMemo} from 'react';

import type {AreaResult} from '@/api/areas';
import {asOf} from '@/api/knownSpot';
import {useSpotlight} from '@/api/spotlight';
import {useNow} from '@/hooks/useNow';

/** The area's spots and the spotlit one. Undefined while nothing is known. */
export function useShownSpots(result: AreaResult | undefined) {
  const spotlight = useSpotlight();
  const now = useNow();

  const spots = useMemo(() => {
    const found = result?.spots ?? [];
    const isMissing =
      spotlight && !found.some(spot => spot.id === spotlight.id);
    const all = isMissing ? [spotlight, ...found] : found;
    const isKnown = all.length > 0 || result?.source;
    return isKnown ? all.map(spot => asOf(spot, now)) : undefined;
  }, [now, result, spotlight]);

  return {spots, spotlightId: spotlight?.id};
}
