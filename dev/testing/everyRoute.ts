import {PLAIN_SPOT} from '../sample/builders';

interface RouteCase {
  /** `:spot`, `:comment`, `:suggestion` and `:report` stand for the owner's. */
  route: string;
  body?: object;
  /** For a visitor, another user, a moderator and the owner. */
  statuses: number[];
}

const anyone = (status: number) => [status, status, status, status];
const signedIn = (status: number) => [401, status, status, status];
const moderator = (status: number) => [401, 403, status, 403];
const owner = (status: number) => [401, 403, 403, status];

const email = 'someone@example.test';

export const EVERY_ROUTE: RouteCase[] = [
  {route: 'GET /health', statuses: anyone(200)},
  {route: 'POST /auth/codes', body: {email}, statuses: anyone(204)},
  {
    route: 'POST /auth/sessions',
    body: {email, code: '12345678'},
    statuses: anyone(400),
  },
  {route: 'DELETE /auth/sessions/current', statuses: signedIn(204)},
  {route: 'GET /me', statuses: signedIn(200)},
  {
    route: 'PATCH /me',
    body: {displayName: 'Walker', sessionsCount: 1, reviewPromptedAt: null},
    statuses: signedIn(200),
  },
  {route: 'DELETE /me', statuses: signedIn(204)},
  {route: 'GET /me/spots', statuses: signedIn(200)},
  {
    route:
      'GET /spots?bounds=35.6,139.6,35.7,139.8&geohashes=xn7&type=shop&tags=bench&condition=free',
    statuses: anyone(200),
  },
  {route: 'GET /spots/search?q=plaza&near=35,139', statuses: anyone(200)},
  {route: 'GET /spots/:spot', statuses: anyone(200)},
  {route: 'POST /spots', body: PLAIN_SPOT, statuses: signedIn(201)},
  {route: 'PATCH /spots/:spot', body: PLAIN_SPOT, statuses: owner(200)},
  {
    route: 'PUT /spots/:spot/vote',
    body: {value: 'usable'},
    statuses: signedIn(200),
  },
  {route: 'GET /favourites', statuses: signedIn(200)},
  {route: 'PUT /favourites/:spot', statuses: signedIn(204)},
  {route: 'DELETE /favourites/:spot', statuses: signedIn(204)},
  {route: 'GET /spots/:spot/comments?cursor=1', statuses: anyone(200)},
  {
    route: 'POST /spots/:spot/comments',
    body: {text: 'Hello'},
    statuses: signedIn(201),
  },
  {route: 'DELETE /comments/:comment', statuses: owner(204)},
  {
    route: 'POST /spots/:spot/suggestions',
    body: {changes: {name: 'New'}, note: ''},
    statuses: signedIn(201),
  },
  {
    route: 'POST /spots/:spot/reports',
    body: {reason: 'other', note: '', commentId: null},
    statuses: signedIn(201),
  },
  {route: 'GET /moderation/suggestions?cursor=1', statuses: moderator(200)},
  {route: 'GET /moderation/reports?cursor=1', statuses: moderator(200)},
  {route: 'GET /moderation/spots?cursor=1', statuses: moderator(200)},
  {
    route: 'POST /moderation/suggestions/:suggestion/apply',
    statuses: moderator(200),
  },
  {
    route: 'POST /moderation/suggestions/:suggestion/reject',
    statuses: moderator(200),
  },
  {route: 'POST /moderation/reports/:report/apply', statuses: moderator(200)},
  {route: 'POST /moderation/reports/:report/reject', statuses: moderator(200)},
  {route: 'POST /moderation/spots/:spot/hide', statuses: moderator(204)},
  {route: 'POST /moderation/spots/:spot/restore', statuses: moderator(204)},
  {route: 'POST /moderation/comments/:comment/hide', statuses: moderator(204)},
  {route: 'GET /geocode/reverse?lat=35&lng=139', statuses: signedIn(503)},
  {
    route: 'POST /events',
    body: {events: [{name: 'voted', at: '2027-01-08T00:00:00Z'}]},
    statuses: anyone(204),
  },
];
