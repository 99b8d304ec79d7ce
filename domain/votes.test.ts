import fc from 'fast-check';

import {DAY_MS} from './time';
import {tallyVotes, votesByHour} from './votes';

const NOW = Date.parse('2027-03-01T12:34:56.789Z');
const vote = (value, ageMs) => ({value, castAt: NOW - ageMs});

test('a vote counts until it is exactly 60 days old', () => {
  expect(tallyVotes([vote('usable', 60 * DAY_MS - 1)], NOW).recentVotes).toBe(
    1,
  );
  expect(tallyVotes([vote('usable', 60 * DAY_MS)], NOW).recentVotes).toBe(0);
});

test('the streak runs back to the last usable vote, told only to the hour', () => {
  const votes = [
    vote('notUsable', 1),
    vote('notUsable', 9),
    vote('usable', 5),
    vote('notUsable', 5),
  ];
  expect(tallyVotes(votes, NOW)).toEqual({
    recentVotes: 4,
    recentUsableVotes: 1,
    notUsableStreak: 2,
    lastUsableAt: '2027-03-01T12:00:00.000Z',
  });
});

test('the tally ignores the order of votes, and the hours add up to it', () => {
  const anyVote = fc
    .tuple(fc.constantFrom('usable', 'notUsable'), fc.nat(90 * 48))
    .map(([value, age]) => vote(value, (age * DAY_MS) / 48));
  fc.assert(
    fc.property(fc.array(anyVote), votes => {
      const tally = tallyVotes(votes, NOW);
      const sum = value =>
        votesByHour(votes, NOW).reduce((all, hour) => all + hour[value], 0);
      expect(tallyVotes(votes.toReversed(), NOW)).toEqual(tally);
      expect(sum('usable')).toBe(tally.recentUsableVotes);
      expect(sum('usable') + sum('notUsable')).toBe(tally.recentVotes);
    }),
  );
});
