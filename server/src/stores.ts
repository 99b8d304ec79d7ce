import type {CodeStore, SessionStore, UserStore} from './accounts/store';
import type {CommentStore} from './comments/store';
import type {ContributionStore} from './contributions/store';
import type {DailyJobStore} from './dailyJob/store';
import type {EventStore} from './events/store';
import type {FavouriteStore} from './favourites/store';
import type {ReportStore} from './reports/store';
import type {SearchStore} from './search/store';
import type {SpotStore} from './spots/store';
import type {SuggestionStore} from './suggestions/store';
import type {VoteStore} from './votes/store';

export interface FeatureStores {
  codes: CodeStore;
  comments: CommentStore;
  contributions: ContributionStore;
  dailyJob: DailyJobStore;
  events: EventStore;
  favourites: FavouriteStore;
  reports: ReportStore;
  search: SearchStore;
  sessions: SessionStore;
  spots: SpotStore;
  suggestions: SuggestionStore;
  users: UserStore;
  votes: VoteStore;
}

export interface Stores extends FeatureStores {
  /**
   * Transactions lock in one order, which rules out deadlocks: the user, then
   * spots by id, then anything else. `work` uses only the stores it is handed.
   */
  transaction<Result>(
    work: (tx: FeatureStores) => Promise<Result>,
  ): Promise<Result>;
}
