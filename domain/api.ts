import type {
  ListedSpot,
  Spot,
  SpotChanges,
  SpotFields,
  Visibility,
} from './spot';
import type {IsoTime} from './time';
import type {VoteHour, VoteValue} from './votes';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface SpotList {
  spots: ListedSpot[];
}

export interface AreaReply extends SpotList {
  truncated: boolean;
}

export interface FavouritesReply extends SpotList {
  /** Favourites whose spot is hidden. Nothing else about them is told. */
  unlistedIds: string[];
}

export interface MyVote {
  value: VoteValue;
  castAt: IsoTime;
}

export interface SpotDetail extends Spot {
  /** Only a moderator ever sees `hidden`. */
  visibility: Visibility;
  myVote: MyVote | null;
  votes: VoteHour[];
  /** For a warning or a spot in fresh doubt: the nearest recommended spot. */
  alternative: Spot | null;
  /** Newest first. `GET /spots/:id/comments?cursor=` gives the older ones. */
  comments: SpotComment[];
  commentsCursor: string | null;
  /** Set while the caller, as the spot's creator, may edit it directly. */
  editableUntil: IsoTime | null;
}

export interface Author {
  id: string;
  displayName: string;
}

export interface SpotComment {
  id: string;
  text: string;
  /** Null for a former user. */
  author: Author | null;
  createdAt: IsoTime;
}

/** Kept on the device, since visitors have no account, and copied to one. */
export interface DeviceFacts {
  analyticsConsent: boolean;
  ageNoticeAccepted: boolean;
  sessionsCount: number;
  reviewPromptedAt: IsoTime | null;
}

export interface User extends Author, DeviceFacts {
  email: string;
  /** False while the display name is still the neutral one. */
  hasChosenName: boolean;
  isModerator: boolean;
  createdAt: IsoTime;
}

export type UserChanges = Partial<DeviceFacts & Pick<User, 'displayName'>>;

export interface SignInReply {
  token: string;
  user: User;
}

export const SUGGESTION_STATES = ['open', 'applied', 'rejected'] as const;
export type SuggestionState = (typeof SUGGESTION_STATES)[number];

export interface SuggestionInput {
  changes: SpotChanges;
  note: string;
}

export interface Suggestion extends SuggestionInput {
  id: string;
  spotId: string;
  state: SuggestionState;
  createdAt: IsoTime;
}

export const REPORT_REASONS = [
  'closed',
  'wrongLocation',
  'noSmoking',
  'inappropriate',
  'duplicate',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATES = ['open', 'resolved', 'dismissed'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export interface ReportInput {
  reason: ReportReason;
  note: string;
  commentId: string | null;
}

export interface Report extends ReportInput {
  id: string;
  spotId: string;
  state: ReportState;
  createdAt: IsoTime;
}

export const VERDICTS = ['apply', 'reject'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const HIDE_CAUSES = ['reports', 'moderator'] as const;
export type HideCause = (typeof HIDE_CAUSES)[number];

/** A spot as it stands now, for the moderation queue. */
export interface ModeratedSpot extends SpotFields {
  id: string;
  hiddenBy: HideCause | null;
}

interface Queued {
  spot: ModeratedSpot;
  author: Author | null;
}

export type QueuedSuggestion = Suggestion & Queued;
export type QueuedReport = Report & Queued & {comment: SpotComment | null};

/** An event is a name and a time, so it cannot carry anything personal. */
export const EVENT_NAMES = [
  'sessionStarted',
  'areaSearched',
  'textSearched',
  'listOpened',
  'spotOpened',
  'directionsOpened',
  'spotShared',
  'voted',
  'favouriteAdded',
  'spotPosted',
  'editSent',
  'commentPosted',
  'reportSent',
] as const;
export type EventName = (typeof EVENT_NAMES)[number];

export interface UsageEvent {
  name: EventName;
  at: IsoTime;
}
