import fc from 'fast-check';

import {boundsAround} from '@hitoiki/domain';

import {areaPath, offset} from '../../../dev/testing/places';
import {apiOnPostgres} from '../../../dev/testing/testApi';
import {runDailyJob} from '../dailyJob/rules';

const DAY = 86_400_000;
const PEOPLE = 6;
const api = apiOnPostgres();

/** The rules written out again, with no code in common with the product. */
function plainRecount(votes, now) {
  const counted = votes.filter(
    vote => vote.value !== 'none' && now - vote.at < 60 * DAY,
  );
  const usable = counted.filter(vote => vote.value === 'usable');
  const lastUsable = Math.max(...usable.map(vote => vote.at));
  const share = counted.length ? usable.length / counted.length : 0;
  let status = 'needsCheck';
  if (counted.length >= 3 && share >= 0.7) status = 'verified';
  if (counted.length >= 3 && share <= 0.3) status = 'warning';
  return {
    status,
    recentVotes: counted.length,
    recentUsableVotes: usable.length,
    recentUsableRatio: share,
    lastUsableAt: usable.length
      ? `${new Date(lastUsable).toISOString().slice(0, 13)}:00:00.000Z`
      : null,
    notUsableStreak: counted.filter(
      vote => vote.value === 'notUsable' && vote.at >= lastUsable,
    ).length,
  };
}

const anyStep = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.record({
      person: fc.nat(PEOPLE - 1),
      spot: fc.nat(1),
      value: fc.constantFrom(
        'usable',
        'usable',
        'notUsable',
        'notUsable',
        'none',
      ),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      jump: fc.constantFrom(
        1,
        9999,
        10_000,
        DAY,
        20 * DAY,
        30 * DAY,
        60 * DAY - 1,
      ),
    }),
  },
  {weight: 1, arbitrary: fc.constant({runsJob: true})},
);

test('any run of votes, clock jumps and daily jobs reads as a plain recount', async () => {
  const statusesSeen = new Set();
  let round = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, {minLength: 50, maxLength: 50}),
      async steps => {
        const place = offset(1000 * round++);
        const spots = await api.addSpots([place, place]);
        const people = await api.crowd(PEOPLE);
        const model = spots.map(() => new Map());

        for (const {person, spot, value, jump, runsJob} of steps) {
          if (runsJob) await runDailyJob(api);
          if (jump) {
            api.clock.advance(jump);
            // Keeps their tokens in use.
            await Promise.all(people.map(it => it.get('/me')));
          }
          const now = api.clock.now();
          if (value) {
            const last = model[spot].get(person) ?? {value: 'none', at: 0};
            const isTooSoon = now - last.at < 10_000;
            const {status} = await people[person].vote(spots[spot], value);
            expect(status).toBe(isTooSoon && value !== last.value ? 429 : 200);
            if (!isTooSoon && (value !== 'none' || last.value !== 'none'))
              model[spot].set(person, {value, at: now});
          }

          const area = await api.visitor.read(
            areaPath(boundsAround(place, 50)),
          );
          for (const [i, {id}] of spots.entries()) {
            const expected = plainRecount([...model[i].values()], now);
            const listed = area.spots.find(it => it.id === id);
            statusesSeen.add(expected.status);
            expect(await api.visitor.read(`/spots/${id}`)).toMatchObject(
              expected,
            );
            expect({
              lastUsableAt: null,
              notUsableStreak: 0,
              ...listed,
            }).toMatchObject(expected);
            if (runsJob)
              expect(await api.stores.spots.find([id])).toMatchObject([
                expected,
              ]);
          }
        }
      },
    ),
    {numRuns: 10, endOnFailure: true},
  );
  expect(statusesSeen.size).toBe(3);
});
