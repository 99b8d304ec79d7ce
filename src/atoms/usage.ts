import {atom} from 'jotai';
import {P} from 'ts-pattern';

import {type DeviceFacts, type IsoTime, toIsoTime} from '@hitoiki/domain';

import {servicesAtom} from '@/services/useServices';

import {analyticsConsentAtom, noteEventAtom} from './analytics';
import {ageNoticeAcceptedAtom} from './preferences';
import {storedAtom} from './storedAtom';

const SESSIONS_BEFORE_REVIEW = 5;

export const sessionsCountAtom = storedAtom<number>(
  'sessionsCount',
  P.number,
  0,
);

const reviewPromptedAtAtom = storedAtom<IsoTime | null>(
  'reviewPromptedAt',
  P.string,
  null,
);

export const countSessionAtom = atom(null, (get, set) => {
  set(sessionsCountAtom, get(sessionsCountAtom) + 1);
  set(noteEventAtom, 'sessionStarted');
});

/** For after a vote or a post. */
export const considerReviewAtom = atom(null, (get, set) => {
  if (get(reviewPromptedAtAtom)) return;
  if (get(sessionsCountAtom) < SESSIONS_BEFORE_REVIEW) return;
  const {clock, review} = get(servicesAtom);
  set(reviewPromptedAtAtom, toIsoTime(clock.now()));
  review.prompt();
});

export const deviceFactsAtom = atom<DeviceFacts>(get => ({
  analyticsConsent: get(analyticsConsentAtom),
  ageNoticeAccepted: get(ageNoticeAcceptedAtom),
  sessionsCount: get(sessionsCountAtom),
  reviewPromptedAt: get(reviewPromptedAtAtom),
}));
