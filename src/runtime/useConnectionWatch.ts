import {useQueryClient} from '@tanstack/react-query';
import {useAtom, useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {SECOND_MS} from '@hitoiki/domain';

import {useApi} from '@/api/useApi';
import {hasNetworkAtom, isOfflineAtom} from '@/atoms/connection';
import {useIsAppInFront} from '@/hooks/useIsAppInFront';
import {useServices} from '@/services/useServices';

const PROBE_INTERVAL_MS = 4 * SECOND_MS;

/** Makes being offline end by itself. */
export function useConnectionWatch() {
  const api = useApi();
  const {connectivity} = useServices();
  const queryClient = useQueryClient();
  const [hasNetwork, setHasNetwork] = useAtom(hasNetworkAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const shouldProbe = useIsAppInFront() && hasNetwork && isOffline;

  useEffect(
    () => connectivity.watch(setHasNetwork),
    [connectivity, setHasNetwork],
  );

  useEffect(() => {
    if (!shouldProbe) return;
    // The client notes whether each request got through.
    const probe = () => void api.health().catch(() => {});
    probe();
    const timer = setInterval(probe, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, shouldProbe]);

  useEffect(() => {
    if (isOffline) return;
    // The pause stops a server that is only half back from being hammered.
    const timer = setTimeout(() => {
      void queryClient.refetchQueries({
        type: 'active',
        predicate: query => query.state.status === 'error',
      });
    }, SECOND_MS);
    return () => clearTimeout(timer);
  }, [isOffline, queryClient]);
}
