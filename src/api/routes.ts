import type {AxiosInstance, AxiosResponse} from 'axios';

import {
  type AreaReply,
  type Bounds,
  type FavouritesReply,
  geohashCover,
  type ModeratedSpot,
  type Page,
  type Position,
  type QueuedReport,
  type QueuedSuggestion,
  type ReportInput,
  type SignInReply,
  type Spot,
  type SpotChanges,
  type SpotComment,
  type SpotDetail,
  type SpotFields,
  type SpotFilters,
  type SpotList,
  type SuggestionInput,
  type User,
  type UserChanges,
  type Verdict,
  type VoteChoice,
} from '@hitoiki/domain';

export interface QueueItems {
  suggestions: QueuedSuggestion;
  reports: QueuedReport;
  spots: ModeratedSpot;
}
export type QueueName = keyof QueueItems;

export type ModerationAct = {id: string} & (
  | {on: 'suggestions' | 'reports'; act: Verdict}
  | {on: 'spots'; act: 'hide' | 'restore'}
  | {on: 'comments'; act: 'hide'}
);

const bodyOf = <Body>(reply: AxiosResponse<Body>) => reply.data;

/** One function for each route that the app calls. */
export function createApi(client: AxiosInstance) {
  const get = <Body>(path: string, signal?: AbortSignal, params?: object) =>
    client.get<Body>(path, {signal, params}).then(bodyOf);

  const post = <Body>(path: string, body?: object, retryKey?: string) =>
    client
      .post<Body>(path, body, {headers: {'Idempotency-Key': retryKey}})
      .then(bodyOf);

  return {
    health: () => get('/health'),

    area: (bounds: Bounds, filters: SpotFilters, signal: AbortSignal) =>
      get<AreaReply>('/spots', signal, {
        bounds: [bounds.south, bounds.west, bounds.north, bounds.east].join(),
        geohashes: geohashCover(bounds).join(),
        type: filters.type,
        condition: filters.condition,
        tags: filters.tags.join() || undefined,
      }),
    search: (q: string, {lat, lng}: Position, signal: AbortSignal) =>
      get<SpotList>('/spots/search', signal, {q, near: `${lat},${lng}`}),
    spot: (id: string, signal: AbortSignal) =>
      get<SpotDetail>(`/spots/${id}`, signal),
    vote: (id: string, value: VoteChoice) =>
      client.put<SpotDetail>(`/spots/${id}/vote`, {value}).then(bodyOf),

    addressAt: ({lat, lng}: Position, signal: AbortSignal) =>
      get<{address: string}>('/geocode/reverse', signal, {lat, lng}),
    postSpot: (fields: SpotFields, retryKey: string) =>
      post<Spot>('/spots', fields, retryKey),
    editSpot: (id: string, changes: SpotChanges) =>
      client.patch<SpotDetail>(`/spots/${id}`, changes).then(bodyOf),
    suggestEdit: (id: string, input: SuggestionInput, retryKey: string) =>
      post(`/spots/${id}/suggestions`, input, retryKey),
    report: (id: string, input: ReportInput, retryKey: string) =>
      post(`/spots/${id}/reports`, input, retryKey),

    comments: (id: string, cursor: string | null, signal: AbortSignal) =>
      get<Page<SpotComment>>(`/spots/${id}/comments`, signal, {cursor}),
    postComment: (id: string, text: string, retryKey: string) =>
      post(`/spots/${id}/comments`, {text}, retryKey),
    deleteComment: (id: string) => client.delete(`/comments/${id}`),

    favourites: (signal: AbortSignal) =>
      get<FavouritesReply>('/favourites', signal),
    addFavourite: (id: string) => client.put(`/favourites/${id}`),
    removeFavourite: (id: string) => client.delete(`/favourites/${id}`),

    requestCode: (email: string) => post('/auth/codes', {email}),
    signIn: (attempt: {email: string; code: string}) =>
      post<SignInReply>('/auth/sessions', attempt),
    signOut: (Authorization: string) =>
      client.delete('/auth/sessions/current', {headers: {Authorization}}),
    updateProfile: (changes: UserChanges) =>
      client.patch<User>('/me', changes).then(bodyOf),
    deleteAccount: () => client.delete('/me'),
    ownSpots: (signal: AbortSignal) => get<SpotList>('/me/spots', signal),

    queue: <Name extends QueueName>(
      name: Name,
      cursor: string | null,
      signal: AbortSignal,
    ) => get<Page<QueueItems[Name]>>(`/moderation/${name}`, signal, {cursor}),
    moderate: ({on, id, act}: ModerationAct) =>
      post(`/moderation/${on}/${id}/${act}`),
  };
}

export type Api = ReturnType<typeof createApi>;
