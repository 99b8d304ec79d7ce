import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import type {i18n} from 'i18next';

import {type Failure, failureOf} from '@/api/failure';
import {showToast} from '@/modals/showToast';

/** Any other failed read is shown in place, by a banner or a message. */
const ANNOUNCED_FOR_READS: Failure[] = [
  'timeout',
  'forbidden',
  'tooManyRequests',
];

/** These show as the sign-in screen, and beside its code field. */
const SHOWN_ELSEWHERE: Failure[] = ['signInRequired', 'wrongCode'];

export function createQueryClient(translator: i18n): QueryClient {
  const announce = (failure: Failure) =>
    showToast(translator.t(`failure.${failure}`));

  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      // A write is never held back for later.
      mutations: {networkMode: 'always'},
    },
    queryCache: new QueryCache({
      onError(error) {
        const failure = failureOf(error);
        if (ANNOUNCED_FOR_READS.includes(failure)) announce(failure);
      },
    }),
    mutationCache: new MutationCache({
      onError(error) {
        const failure = failureOf(error);
        if (!SHOWN_ELSEWHERE.includes(failure)) announce(failure);
      },
    }),
  });
}
