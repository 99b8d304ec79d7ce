import type {SuggestionInput, SuggestionState} from '@hitoiki/domain';

import type {PageRequest} from '../paging';
import type {Remark, Signed} from '../spots/store';

interface Decision {
  state: SuggestionState;
  resolvedBy: string | null;
}

export interface SuggestionRecord extends Remark, SuggestionInput, Decision {}

export interface SuggestionStore {
  insert(suggestion: SuggestionRecord): Promise<void>;
  find(id: string): Promise<SuggestionRecord | undefined>;
  /** Oldest first. */
  open(page: PageRequest): Promise<Signed<SuggestionRecord>[]>;
  decide(id: string, decision: Decision): Promise<void>;
}
