import {useCallback, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {MINUTE_MS} from '@hitoiki/domain';

import {useServices} from '@/services/useServices';

/** Re-renders when what `read` makes of the clock's time changes. */
export function useFromClock(
  read: (now: number) => number,
  checkEveryMs: number,
): number {
  const {clock} = useServices();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, checkEveryMs);
      // Timers stand still while the app is in the background.
      const returns = AppState.addEventListener('change', check);
      return () => {
        clearInterval(timer);
        returns.remove();
      };
    },
    [checkEveryMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** The time, to the minute. */
export function useNow(): number {
  return useFromClock(now => now - (now % MINUTE_MS), MINUTE_MS);
}
