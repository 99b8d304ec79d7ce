import {useIsFocused} from '@react-navigation/native';
import {atom, useAtom} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {Fix, LocationState} from '@/services/location';
import {useServices} from '@/services/useServices';

import {useIsAppInFront} from './useIsAppInFront';

const locationAtom = atom<LocationState>({kind: 'searching'});

/** Watches the location, but only while the calling screen is in front. */
export function useLocation(onFix?: (fix: Fix) => void) {
  const {location} = useServices();
  const [state, setState] = useAtom(locationAtom);
  const isScreenInFront = useIsFocused();
  const isWatching = useIsAppInFront() && isScreenInFront;
  const [asks, setAsks] = useState(0);
  const answeredAsks = useRef(0);

  const report = useEffectEvent((next: LocationState) => {
    setState(next);
    if (next.kind === 'found') onFix?.(next.fix);
  });

  useEffect(() => {
    if (!isWatching) return;
    const askAgain = asks > answeredAsks.current;
    answeredAsks.current = asks;
    return location.watch(next => report(next), {askAgain});
  }, [asks, isWatching, location]);

  return {
    state,
    fix: state.kind === 'found' ? state.fix : undefined,
    askAgain: () => setAsks(asks + 1),
  };
}
