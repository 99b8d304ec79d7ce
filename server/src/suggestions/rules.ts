import {
  type Suggestion,
  type SuggestionInput,
  toIsoTime,
} from '@hitoiki/domain';

import type {Context} from '../context';
import {contribute, type Sender} from '../contributions/rules';
import {lockVisibleSpot} from '../spots/read';
import {newRemark} from '../spots/record';
import {afterChanges} from '../spots/rules';
import type {SuggestionRecord} from './store';

export function publicSuggestion(record: SuggestionRecord): Suggestion {
  const {id, spotId, changes, note, state, createdAt} = record;
  return {id, spotId, changes, note, state, createdAt: toIsoTime(createdAt)};
}

export function suggestEdit(
  context: Context,
  sender: Sender,
  spotId: string,
  input: SuggestionInput,
): Promise<Suggestion> {
  return contribute(context, sender, {
    kind: 'suggestion',
    async make(tx, now) {
      // What could never be applied is refused now, while its sender is there.
      afterChanges(await lockVisibleSpot(tx, spotId), input.changes, now);
      const suggestion: SuggestionRecord = {
        ...newRemark(spotId, sender.userId, now),
        ...input,
        state: 'open',
        resolvedBy: null,
      };
      await tx.suggestions.insert(suggestion);
      return publicSuggestion(suggestion);
    },
  });
}
