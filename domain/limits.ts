import {DAY_MS, MINUTE_MS, SECOND_MS} from './time';

export const VOTE_WINDOW_DAYS = 60;
export const VOTE_WINDOW_MS = VOTE_WINDOW_DAYS * DAY_MS;
export const VOTE_WAIT_MS = 10 * SECOND_MS;
export const VOTES_FOR_VERDICT = 3;
export const FRESH_DOUBT_STREAK = 2;
export const ALTERNATIVE_RADIUS_M = 1000;

export const MAX_AREA_SPOTS = 300;
export const MAX_AREA_SIDE_M = 50_000;
export const MAX_GEOHASHES = 64;
export const MAX_SEARCH_RESULTS = 30;

export const DUPLICATE_RADIUS_M = 30;
export const MAX_PIN_DISTANCE_M = 2000;
export const DIRECT_EDIT_MS = DAY_MS;
export const REPORTERS_TO_HIDE = 3;
export const MAX_FAVOURITES = 1000;
export const MAX_EVENTS_PER_REQUEST = 50;

export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_LIFE_MS = 10 * MINUTE_MS;

/** Per user, in any rolling 24 hours. */
export const DAILY_LIMITS = {
  spot: 20,
  vote: 200,
  comment: 50,
  suggestion: 50,
  report: 20,
} as const;
export type ContributionKind = keyof typeof DAILY_LIMITS;

/** In code points. */
export const MAX_LENGTH = {
  name: 60,
  address: 200,
  hoursText: 200,
  entranceNote: 300,
  conditionNote: 200,
  comment: 500,
  note: 300,
  displayName: 30,
  searchText: 60,
  email: 254,
} as const;
