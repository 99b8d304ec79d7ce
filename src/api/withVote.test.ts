import fc from 'fast-check';

import {HOUR_MS, tallyVotes, toIsoTime, votesByHour} from '@hitoiki/domain';

import {withVote} from './withVote';

const NOW = Date.parse('2027-03-01T12:34:00Z');
const anyVote = fc.record({
  value: fc.constantFrom('usable', 'notUsable'),
  castAt: fc.nat(1400).map(hours => NOW - 60_000 - hours * HOUR_MS),
});

test('a vote shows at once as the server will count it', () => {
  fc.assert(
    fc.property(
      fc.array(anyVote),
      fc.option(anyVote),
      fc.constantFrom('usable', 'notUsable', 'none'),
      (others, own, choice) => {
        const before = own ? [...others, own] : others;
        const after =
          choice === 'none'
            ? others
            : [...others, {value: choice, castAt: NOW}];
        const {notUsableStreak, ...counted} = tallyVotes(after, NOW);
        const opened = {
          spot: tallyVotes(before, NOW),
          myVote: own && {...own, castAt: toIsoTime(own.castAt)},
          extras: {votes: votesByHour(before, NOW)},
        };

        const shown = withVote(opened, choice, NOW);
        expect(shown.spot).toMatchObject(
          own ? counted : {...counted, notUsableStreak},
        );
        expect(shown.extras.votes).toEqual(votesByHour(after, NOW));
      },
    ),
  );
});
