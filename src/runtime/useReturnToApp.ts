import {focusManager} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {MINUTE_MS} from '@hitoiki/domain';

import {countSessionAtom} from '@/atoms/usage';
import {useIsAppInFront} from '@/hooks/useIsAppInFront';
import {useServices} from '@/services/useServices';

const SESSION_GAP_MS = 30 * MINUTE_MS;

/** Coming back reloads what is shown, and after long starts a new session. */
export function useReturnToApp() {
  const {clock} = useServices();
  const countSession = useSetAtom(countSessionAtom);
  const isInFront = useIsAppInFront();

  useEffect(() => {
    focusManager.setFocused(isInFront);
    if (isInFront) return;
    const leftAt = clock.now();
    return () => {
      if (clock.now() - leftAt >= SESSION_GAP_MS) countSession();
    };
  }, [clock, countSession, isInFront]);
}
