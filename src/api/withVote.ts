import {
  startOfHour,
  toIsoTime,
  type VoteChoice,
  type VoteHour,
  type VoteValue,
} from '@hitoiki/domain';

import type {OpenedSpot} from './openedSpot';

function adjust(
  hours: VoteHour[],
  value: VoteValue,
  time: number,
  by: number,
): VoteHour[] {
  const hour = toIsoTime(startOfHour(time));
  const all = hours.some(it => it.hour === hour)
    ? hours
    : [...hours, {hour, usable: 0, notUsable: 0}];
  return all
    .map(it => (it.hour === hour ? {...it, [value]: it[value] + by} : it))
    .filter(it => it.usable + it.notUsable > 0);
}

/**
 * The spot as it should be once the vote has arrived. The counts are exact.
 * The streak is a best guess, as the order of others' votes is private.
 */
export function withVote(
  {spot, myVote, extras}: OpenedSpot,
  choice: VoteChoice,
  now: number,
): OpenedSpot {
  const change = (value: VoteValue) =>
    Number(choice === value) - Number(myVote?.value === value);

  let votes = extras?.votes ?? [];
  if (myVote)
    votes = adjust(votes, myVote.value, Date.parse(myVote.castAt), -1);
  if (choice !== 'none') votes = adjust(votes, choice, now, 1);
  const lastUsableHour = votes.filter(it => it.usable > 0).at(-1)?.hour;

  return {
    spot: {
      ...spot,
      recentVotes: spot.recentVotes + change('usable') + change('notUsable'),
      recentUsableVotes: spot.recentUsableVotes + change('usable'),
      lastUsableAt: lastUsableHour ?? (extras ? null : spot.lastUsableAt),
      notUsableStreak:
        choice === 'usable'
          ? 0
          : Math.max(0, spot.notUsableStreak + change('notUsable')),
      fetchedAt: now,
    },
    myVote: choice === 'none' ? null : {value: choice, castAt: toIsoTime(now)},
    extras: extras && {...extras, votes},
  };
}
