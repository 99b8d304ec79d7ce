import {atom} from 'jotai';
import {P} from 'ts-pattern';

import {
  type EventName,
  MAX_EVENTS_PER_REQUEST,
  toIsoTime,
  type UsageEvent,
} from '@hitoiki/domain';

import {servicesAtom} from '@/services/useServices';

import {storedAtom} from './storedAtom';

const storedConsentAtom = storedAtom<boolean>(
  'analyticsConsent',
  P.boolean,
  false,
);

export const waitingEventsAtom = atom<UsageEvent[]>([]);

export const analyticsConsentAtom = atom(
  get => get(storedConsentAtom),
  (_get, set, consents: boolean) => {
    set(storedConsentAtom, consents);
    if (!consents) set(waitingEventsAtom, []);
  },
);

export const noteEventAtom = atom(null, (get, set, name: EventName) => {
  if (!get(analyticsConsentAtom)) return;
  const event = {name, at: toIsoTime(get(servicesAtom).clock.now())};
  set(waitingEventsAtom, events =>
    [...events, event].slice(-MAX_EVENTS_PER_REQUEST),
  );
});
