import {useMutation} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {nanoid} from 'nanoid/non-secure';
import {useState} from 'react';

import type {EventName} from '@hitoiki/domain';

import {noteEventAtom} from '@/atoms/analytics';

/**
 * Sends a form. The same contents always go with the same retry key, so a
 * double tap, or a retry after a time-out, makes one thing on the server.
 */
export function useSubmission<Input, Outcome>(
  event: EventName,
  send: (input: Input, retryKey: string) => Promise<Outcome>,
) {
  const noteEvent = useSetAtom(noteEventAtom);
  const [retryKeys] = useState(() => new Map<string, string>());

  return useMutation({
    mutationFn(input: Input) {
      const contents = JSON.stringify(input);
      const retryKey = retryKeys.get(contents) ?? nanoid();
      retryKeys.set(contents, retryKey);
      return send(input, retryKey);
    },
    onSuccess: () => noteEvent(event),
  });
}
