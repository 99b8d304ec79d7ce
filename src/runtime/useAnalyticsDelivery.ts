import {useAtom, useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {SECOND_MS} from '@hitoiki/domain';

import {waitingEventsAtom} from '@/atoms/analytics';
import {isOfflineAtom} from '@/atoms/connection';
import {useServices} from '@/services/useServices';

/** Events wait for a lull, so as not to compete with a search for the signal. */
const LULL_MS = 2 * SECOND_MS;

export function useAnalyticsDelivery() {
  const {analytics} = useServices();
  const [events, setEvents] = useAtom(waitingEventsAtom);
  const isOffline = useAtomValue(isOfflineAtom);

  useEffect(() => {
    if (isOffline || events.length === 0) return;
    const timer = setTimeout(() => {
      setEvents([]);
      // A lost batch is not worth a retry or the person's attention.
      analytics.send(events).catch(() => {});
    }, LULL_MS);
    return () => clearTimeout(timer);
  }, [analytics, events, isOffline, setEvents]);
}
