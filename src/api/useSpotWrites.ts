import {useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';

import type {ReportInput, SpotFields, SuggestionInput} from '@hitoiki/domain';

import {viewerAtom} from '@/atoms/account';
import {considerReviewAtom} from '@/atoms/usage';
import {useServices} from '@/services/useServices';

import {failureOf} from './failure';
import {toKnownSpot} from './knownSpot';
import {showEverywhere, toOpenedSpot} from './openedSpot';
import {queryKeys} from './queryKeys';
import {mapDestinationAtom} from './spotlight';
import {useApi} from './useApi';
import {useSubmission} from './useSubmission';

export function usePostSpot() {
  const api = useApi();
  const {clock} = useServices();
  const store = useStore();

  return useSubmission('spotPosted', async (fields: SpotFields, retryKey) => {
    const spot = toKnownSpot(await api.postSpot(fields, retryKey), clock.now());
    store.set(mapDestinationAtom, spot);
    store.set(considerReviewAtom);
    return spot;
  });
}

/** Edits directly where the person may, and otherwise sends a suggestion. */
export function useSendEdit(spotId: string, mayEditDirectly: boolean) {
  const api = useApi();
  const {clock} = useServices();
  const queryClient = useQueryClient();
  const store = useStore();

  return useSubmission('editSent', async (edit: SuggestionInput, retryKey) => {
    if (mayEditDirectly) {
      try {
        const detail = await api.editSpot(spotId, edit.changes);
        showEverywhere(
          queryClient,
          store.get(viewerAtom),
          toOpenedSpot(detail, clock.now()),
        );
        return 'saved' as const;
      } catch (error) {
        // The 24 hours can end while the form is open.
        if (failureOf(error) !== 'editWindowClosed') throw error;
      }
    }
    await api.suggestEdit(spotId, edit, retryKey);
    return 'suggested' as const;
  });
}

export function useSendReport(spotId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useSubmission('reportSent', async (report: ReportInput, retryKey) => {
    await api.report(spotId, report, retryKey);
    // This report may have been the one that hides the spot.
    void queryClient.invalidateQueries({
      queryKey: queryKeys.everyDetailOf(spotId),
    });
  });
}
