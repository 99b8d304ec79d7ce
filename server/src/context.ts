import type {Clock} from '@hitoiki/domain';

import type {Stores} from './stores';

/** What every rule is handed. */
export interface Context {
  stores: Stores;
  clock: Clock;
}

/** The signed-in person behind a request. */
export interface Caller {
  id: string;
  isModerator: boolean;
}
