import fc from 'fast-check';

import {isDoubtful, isRecommended, statusOf, usablePercent} from './status';

const counts = (usable, all) => ({recentUsableVotes: usable, recentVotes: all});
const anyCounts = fc
  .tuple(fc.nat(3000), fc.nat(3000))
  .map(([usable, notUsable]) => counts(usable, usable + notUsable));

test.each([
  [0, 0, 'needsCheck', null],
  [2, 2, 'needsCheck', 100],
  [0, 2, 'needsCheck', 0],
  [3, 3, 'verified', 100],
  [2, 3, 'needsCheck', 67],
  [0, 3, 'warning', 0],
  [6, 8, 'verified', 75],
  [7, 10, 'verified', 70],
  [3, 10, 'warning', 30],
  [16, 23, 'needsCheck', 69],
  [7, 23, 'needsCheck', 31],
  [999, 1000, 'verified', 99],
  [1, 1000, 'warning', 1],
])('%i usable of %i is %s, and reads %s%%', (usable, all, status, percent) => {
  expect(statusOf(counts(usable, all))).toBe(status);
  expect(usablePercent(counts(usable, all))).toBe(percent);
});

test('the percent shown always implies the status', () => {
  fc.assert(
    fc.property(anyCounts, votes => {
      fc.pre(votes.recentVotes >= 3);
      const percent = usablePercent(votes);
      expect(statusOf(votes) === 'verified').toBe(percent >= 70);
      expect(statusOf(votes) === 'warning').toBe(percent <= 30);
      expect(percent === 100).toBe(
        votes.recentUsableVotes === votes.recentVotes,
      );
      expect(percent === 0).toBe(votes.recentUsableVotes === 0);
    }),
    {numRuns: 2000},
  );
});

test('fresh doubt leaves a spot verified, but stops recommending it', () => {
  const doubted = {...counts(7, 10), notUsableStreak: 2};
  expect(statusOf(doubted)).toBe('verified');
  expect(isDoubtful(doubted)).toBe(true);
  expect(isRecommended(doubted)).toBe(false);
  expect(isRecommended({...doubted, notUsableStreak: 1})).toBe(true);
});
