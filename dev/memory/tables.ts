import type {
  CodeRecord,
  SessionRecord,
  UserRecord,
} from '../../server/src/accounts/store';
import type {CommentRecord} from '../../server/src/comments/store';
import type {
  Contribution,
  Contributor,
} from '../../server/src/contributions/store';
import type {EventRecord} from '../../server/src/events/store';
import type {FavouriteRecord} from '../../server/src/favourites/store';
import type {ReportRecord} from '../../server/src/reports/store';
import type {SpotRecord} from '../../server/src/spots/store';
import type {SuggestionRecord} from '../../server/src/suggestions/store';
import type {VoteRecord} from '../../server/src/votes/store';
import {Table} from './Table';

export const createTables = () => ({
  codes: new Table<CodeRecord>(),
  comments: new Table<CommentRecord>(),
  contributions: new Table<Contributor & Contribution>(),
  events: new Table<EventRecord>(),
  favourites: new Table<FavouriteRecord>(),
  reports: new Table<ReportRecord>(),
  sessions: new Table<SessionRecord>(),
  spots: new Table<SpotRecord>(),
  suggestions: new Table<SuggestionRecord>(),
  users: new Table<UserRecord>(),
  votes: new Table<VoteRecord>(),
});

export type Tables = ReturnType<typeof createTables>;
