import {notifyManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {type Area, cachedAreas} from './areas';

/** Newest first, and kept current as replies and votes change them. */
export function useCachedAreas(): Area[] {
  const queryClient = useQueryClient();
  const [areas, setAreas] = useState(() => cachedAreas(queryClient));

  useEffect(() => {
    const update = notifyManager.batchCalls(() => {
      const next = cachedAreas(queryClient);
      setAreas(shown =>
        shown.length === next.length &&
        shown.every((area, i) => area === next[i])
          ? shown
          : next,
      );
    });
    return queryClient.getQueryCache().subscribe(update);
  }, [queryClient]);

  return areas;
}
