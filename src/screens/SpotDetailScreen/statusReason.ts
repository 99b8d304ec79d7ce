import type {TFunction} from 'i18next';

import {
  isInFreshDoubt,
  isSplit,
  type Tally,
  votesStillNeeded,
} from '@hitoiki/domain';

import {dayPhrase} from '@/i18n/phrases';

/** One sentence on why the spot has its status. */
export function statusReason(t: TFunction, tally: Tally, now: number): string {
  const needed = votesStillNeeded(tally);
  if (tally.recentVotes === 0) return t('reason.noVotes');
  if (needed > 0) return t('reason.needsMore', {count: needed});
  if (isSplit(tally)) return t('reason.split');
  return tally.lastUsableAt
    ? t('reason.lastUsable', {when: dayPhrase(t, tally.lastUsableAt, now)})
    : t('reason.neverUsable');
}

export function doubtReason(t: TFunction, tally: Tally): string {
  return isInFreshDoubt(tally)
    ? t('reason.doubt', {streak: tally.notUsableStreak})
    : '';
}
