import type {TFunction} from 'i18next';

import {
  type Author,
  DAY_MS,
  formatDistance,
  isInFreshDoubt,
  type IsoTime,
  metresBetween,
  MINUTE_MS,
  type Position,
  type Tally,
  usablePercent,
  type VoteCounts,
} from '@hitoiki/domain';

export function joinPhrases(...phrases: (string | null | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** "8 votes, 75% usable" */
export function countsPhrase(t: TFunction, counts: VoteCounts): string {
  const votes = t('status.votes', {count: counts.recentVotes});
  const percent = usablePercent(counts);
  return percent === null ? votes : t('status.counts', {votes, percent});
}

/** "8 votes · 75%" */
export function briefCountsPhrase(t: TFunction, counts: VoteCounts): string {
  const percent = usablePercent(counts);
  return percent === null
    ? t('status.noVotes')
    : joinPhrases(
        t('status.votes', {count: counts.recentVotes}),
        `${percent}%`,
      );
}

export function doubtPhrase(t: TFunction, tally: Tally): string | undefined {
  return isInFreshDoubt(tally)
    ? t('status.doubt', {streak: tally.notUsableStreak})
    : undefined;
}

export function distancePhrase(
  from: Position | undefined,
  to: Position,
): string | undefined {
  return from && formatDistance(metresBetween(from, to));
}

export function authorPhrase(t: TFunction, author: Author | null): string {
  return author?.displayName ?? t('comments.formerUser');
}

// Plain arithmetic: the strip of a busy spot asks this of 1,440 hours.
function localDayNumber(time: Date): number {
  return Math.floor(
    (time.getTime() - time.getTimezoneOffset() * MINUTE_MS) / DAY_MS,
  );
}

export function calendarDaysAgo(time: IsoTime, now: number): number {
  return Math.max(
    0,
    localDayNumber(new Date(now)) - localDayNumber(new Date(time)),
  );
}

export function daysAgoPhrase(t: TFunction, days: number): string {
  if (days > 1) return t('time.daysAgo', {days});
  return t(days === 1 ? 'time.yesterday' : 'time.today');
}

export function dayPhrase(t: TFunction, time: IsoTime, now: number): string {
  return daysAgoPhrase(t, calendarDaysAgo(time, now));
}
