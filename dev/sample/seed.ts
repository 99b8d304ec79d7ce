import type {SpotChanges} from '@hitoiki/domain';

import type {Context} from '../../server/src/context';
import {fileReport} from '../../server/src/reports/rules';
import {suggestEdit} from '../../server/src/suggestions/rules';
import {offset} from '../testing/places';
import {buildersFor, type VoteAges} from './builders';
import {DISTRICTS, inventSpot} from './inventSpot';
import {TEST_LOGINS} from './logins';
import {type Random, seededRandom} from './random';

const SPOTS_PER_DISTRICT = 64;

/** One spot in each state that the detail screen can show, near the start. */
const SHOWCASE: [SpotChanges, VoteAges][] = [
  [
    {name: '東口広場喫煙所', ...offset(85, 85)},
    {usable: [0, 0, 3, 11, 26, 41], notUsable: [19, 52]},
  ],
  [
    {name: '三丁目交差点喫煙所', ...offset(340, 200)},
    {usable: [38, 47, 55], notUsable: [0, 1, 1, 4, 6, 6, 9]},
  ],
  [
    {name: '南口デッキ喫煙所', ...offset(-110, -230)},
    {usable: [12, 20, 24, 31, 40, 45, 50], notUsable: [0, 0, 1]},
  ],
  [{name: '西口ロータリー喫煙所', ...offset(150, -150)}, {usable: [5, 14]}],
  [
    {name: '大通り高架下喫煙所', ...offset(60, 280)},
    {usable: [2, 15, 33], notUsable: [8, 21, 44]},
  ],
  [{name: '甲州街道緑道喫煙所', ...offset(-170, 60)}, {usable: [64, 70, 75]}],
];

const COMMENTS = [
  'お昼どきは少し並びますが、回転は早いです。',
  '雨の日は混みます。',
  'Short queue around noon, but it moves fast.',
  '入口が少しわかりにくいです。看板が目印。',
];

function inventVotes({between, pick, whole}: Random): VoteAges {
  const ages = (least: number, most: number, from: number, to: number) =>
    Array.from({length: whole(least, most)}, () => between(from, to));
  const busy = {usable: ages(4, 9, 0, 50), notUsable: ages(0, 1, 20, 59)};
  const quiet = {usable: ages(0, 2, 0, 90)};
  const split = {usable: ages(2, 3, 0, 59), notUsable: ages(2, 3, 0, 59)};
  const gone = {usable: ages(0, 1, 35, 59), notUsable: ages(3, 7, 0, 25)};
  return pick([busy, busy, busy, busy, quiet, quiet, quiet, split, gone]);
}

export async function seedSampleData(context: Context): Promise<void> {
  const {addUser, addSpot, addComment} = buildersFor(context);
  const random = seededRandom(60);
  const people = await Promise.all(
    TEST_LOGINS.map(login => addUser({...login, hasChosenName: true})),
  );
  const contributors = people.filter(person => !person.isModerator);
  const sender = () => ({userId: random.pick(contributors).id, retryKey: null});

  for (const [fields, votes] of SHOWCASE) {
    const spot = await addSpot(
      {
        address: `新宿区新宿3-${random.whole(1, 38)}`,
        hoursText: '7:00〜23:00ごろ',
        entranceNote: '改札を出て左、植え込みの奥',
        condition: 'free',
        tags: ['outdoor', 'roofed', 'heated', 'cigarette'],
        ...fields,
      },
      votes,
    );
    await addComment(spot.id, sender().userId, random.pick(COMMENTS), 3);
  }

  for (const district of Object.values(DISTRICTS)) {
    for (let i = 0; i < SPOTS_PER_DISTRICT; i++) {
      const metres = random.between(220, 1300);
      const bearing = random.between(0, 2 * Math.PI);
      const position = offset(
        metres * Math.cos(bearing),
        metres * Math.sin(bearing),
        district,
      );
      const {id} = await addSpot(
        inventSpot(random, district, position),
        inventVotes(random),
      );

      if (random.chance(0.3))
        await addComment(
          id,
          sender().userId,
          random.pick(COMMENTS),
          random.between(0, 40),
        );
      if (i === 0)
        await suggestEdit(context, sender(), id, {
          changes: {hoursText: '6:30〜22:00'},
          note: '掲示が変わっていました。',
        });
      if (i === 1)
        await fileReport(context, sender(), id, {
          reason: 'closed',
          note: '工事で囲われていました。',
          commentId: null,
        });
    }
  }
}
