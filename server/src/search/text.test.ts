import fc from 'fast-check';

import {DEFAULT_CENTRE, nearestFirst} from '@hitoiki/domain';

import {seededRandom} from '../../../dev/sample/random';
import {offset} from '../../../dev/testing/places';
import {onBothStores} from '../../../dev/testing/testApi';

onBothStores(api => {
  const search = async (q, {lat, lng} = DEFAULT_CENTRE) =>
    (
      await api.visitor.read(
        `/spots/search?q=${encodeURIComponent(q)}&near=${lat},${lng}`,
      )
    ).spots;

  test.each([
    ['喫煙', ['駅前喫煙所']],
    ['渋', ['駅前喫煙所']],
    ['渋谷　喫煙所', ['駅前喫煙所']],
    ['こもれび', ['ＣＡＦＥ コモレビ']],
    ['ｺﾓﾚﾋﾞ', ['ＣＡＦＥ コモレビ']],
    ['Cafe', ['ＣＡＦＥ コモレビ']],
    ['𠮷', ['𠮷田 100%_\\']],
    ['%', ['𠮷田 100%_\\']],
    ['_\\', ['𠮷田 100%_\\']],
    ['1_0', []],
    ['1%0', []],
    ['煙喫', []],
    ["' or 1=1 --", []],
  ])('%s finds %j', async (q, expected) => {
    await api.addSpots([
      {name: '駅前喫煙所', address: '渋谷区道玄坂'},
      {name: 'ＣＡＦＥ コモレビ', lat: -33.9, lng: 151.2},
      {name: '𠮷田 100%_\\'},
    ]);
    expect((await search(q)).map(spot => spot.name)).toEqual(expected);
  });

  test('gives the 30 nearest matches, of common words and of rare ones', async () => {
    const {normal, pick, chance} = seededRandom(2);
    const spots = await api.addSpots(
      Array.from({length: 1500}, () => {
        const spread = pick([300, 5000, 200_000]);
        return {
          name: chance(0.03) ? 'rare' : 'common',
          ...offset(normal() * spread, normal() * spread),
        };
      }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('rare', 'common'),
        fc.oneof(fc.nat(2000), fc.nat(900_000)),
        async (word, metres) => {
          const near = offset(metres, metres);
          const expected = nearestFirst(
            spots.filter(it => it.name === word),
            near,
          ).slice(0, 30);
          expect((await search(word, near)).map(it => it.id)).toEqual(
            expected.map(it => it.id),
          );
        },
      ),
      {numRuns: 40},
    );
  });
});
