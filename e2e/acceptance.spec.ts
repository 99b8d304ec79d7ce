import {DAY_MS} from '@hitoiki/domain';

import {offset} from '../dev/testing/places';
import {runDailyJob} from '../server/src/dailyJob/rules';
import {expect, test} from './support/test';

test('1. Empty area', async ({server, phone}) => {
  await phone.launch({as: await server.signedIn()});
  await phone.tap('List');
  await expect(phone.role('heading', 'No spots here yet')).toBeVisible();
  await phone.tap('Add a spot');
  await expect(phone.field('Name')).toBeVisible();
});

test('2. Add a spot', async ({server, phone}) => {
  const person = await server.signedIn();
  await phone.launch({as: person});
  await phone.tap('Add a spot');
  await phone.field('Name').fill('Station East Area');
  await phone.role('radio', 'Public smoking area').click();
  await phone.role('checkbox', 'Outdoor').click();
  await phone.role('checkbox', 'Roofed').click();
  await expect(phone.field('Address')).toHaveValue(/^新宿区/);
  await phone.tap('Post this spot');

  await expect(phone.role('heading', 'Station East Area')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.pin('Station East Area')).toHaveClass(/needsCheck/);
  await expect(phone.card()).toContainText('0 votes');
  expect((await person.read('/me/spots')).spots).toMatchObject([
    {type: 'public', tags: ['outdoor', 'roofed']},
  ]);
});

test('3. Verified status', async ({server, phone}) => {
  const spot = await server.addSpot({name: 'Plaza', ...offset(100)});
  const [person, ...others] = await server.crowd(3);
  for (const other of others) await other.vote(spot, 'usable');
  await phone.launch({as: person});
  await expect(phone.pin('Plaza')).toHaveClass(/needsCheck/);

  await phone.tap('Details');
  await phone.voteButton('Usable').click();
  await expect(phone.text('3 votes, 100% usable')).toBeVisible();
  await expect(phone.role('img', 'Recently reported usable')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.pin('Plaza')).toHaveClass(/verified/);
  await expect
    .poll(() => server.visitor.read(`/spots/${spot.id}`))
    .toMatchObject({status: 'verified'});
});

test('4. Warning status', async ({server, phone}) => {
  const spot = await server.addSpot(
    {name: 'Plaza', ...offset(100)},
    {usable: [1, 2, 3]},
  );
  const [person, ...others] = await server.crowd(7);
  for (const other of others) await other.vote(spot, 'notUsable');
  await phone.launch({as: person});
  await phone.pin('Plaza').click();
  await phone.tap('Details');
  await phone.voteButton('Not usable').click();

  await expect(phone.text('10 votes, 30% usable')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.pin('Plaza')).toHaveClass(/warning/);
  await expect(phone.card()).toContainText('Many not-usable reports');
  await expect
    .poll(() => server.visitor.read(`/spots/${spot.id}`))
    .toMatchObject({status: 'warning', recentUsableRatio: 0.3});
});

test('5. Vote expiry', async ({server, phone, pass}) => {
  const spot = await server.addSpot({name: 'Plaza'}, {usable: [30, 30, 30]});
  await phone.launch();
  await expect(phone.pin('Plaza')).toHaveClass(/verified/);

  await pass(31 * DAY_MS);
  await runDailyJob(server.context);
  expect(await server.stores.spots.find([spot.id])).toMatchObject([
    {recentVotes: 0, status: 'needsCheck'},
  ]);
  await phone.restart();
  await expect(phone.pin('Plaza')).toHaveClass(/needsCheck/);
  await expect(phone.card()).toContainText('0 votes');
});

test('6. Vote change and withdrawal', async ({server, phone, pass}) => {
  const spot = await server.addSpot();
  const person = await server.signedIn();
  await person.vote(spot, 'usable');
  await phone.launch({as: person});
  await pass(10_000);
  await phone.tap('Details');
  await expect(phone.voteButton('Usable')).toBeChecked();

  await phone.voteButton('Not usable').click();
  await expect(phone.text('1 vote, 0% usable')).toBeVisible();
  await expect
    .poll(() => person.read(`/spots/${spot.id}`))
    .toMatchObject({myVote: {value: 'notUsable'}});

  await phone.voteButton('Not usable').click();
  await expect(phone.text(/^0 votes$/)).toBeVisible();
  await expect(phone.voteButton('Not usable')).not.toBeChecked();
  await expect
    .poll(() => person.read(`/spots/${spot.id}`))
    .toMatchObject({myVote: null, recentVotes: 0});
});

test('7. Filtering', async ({server, phone}) => {
  await server.addSpots([
    {name: 'Heated shop', type: 'shop', tags: ['heated'], ...offset(150)},
    {name: 'Other shop', type: 'shop', tags: ['cigarette'], ...offset(0, 150)},
    {
      name: 'Heated plaza',
      type: 'public',
      tags: ['heated'],
      ...offset(0, -150),
    },
  ]);
  await phone.launch();
  await expect(phone.pin('Heated plaza')).toBeVisible();
  await phone.role('checkbox', 'Shop').click();
  await phone.role('checkbox', 'Heated').click();

  await expect(phone.pin('Heated plaza')).toBeHidden();
  await expect(phone.pin('Other shop')).toBeHidden();
  await expect(phone.pin('Heated shop')).toBeVisible();
  await phone.tap('List');
  await expect.poll(phone.rowNames).toEqual(['Heated shop']);
  expect(phone.searches().at(-1)).toMatch(
    /geohashes=xn7.*type=shop&tags=heated$/,
  );
});

test('8. Area search', async ({server, phone}) => {
  await server.addSpots([
    {name: 'Here', ...offset(-100)},
    {name: 'North', ...offset(1000)},
    {name: 'Beside the view', ...offset(1000, 450)},
  ]);
  await phone.launch();
  await expect(phone.pin('Here')).toBeVisible();
  await phone.drag(phone.map(), 0, 450);
  await phone.tap('Search this area');

  await expect(phone.pin('North')).toBeVisible();
  await phone.tap('List');
  await expect.poll(phone.rowNames).toEqual(['North']);
});

test('9. Signed-out action', async ({server, phone}) => {
  await server.addSpot();
  await phone.launch();
  await phone.tap('Details');
  await phone.tap('Add to favourites');
  await expect(phone.role('heading', 'Sign in')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.button('Add to favourites')).toBeVisible();
  expect(phone.requests.filter(request => !request.startsWith('GET'))).toEqual(
    [],
  );
});

test('10. Offline', async ({server, phone}) => {
  await server.addSpot({hoursText: 'About 7:00–23:00'}, {usable: [1, 2, 3]});
  await phone.launch({as: await server.signedIn()});
  await expect.poll(phone.storage).toContain('About 7:00');

  server.conditions.network = 'offline';
  await phone.restart();
  await phone.tap('Details');
  await expect(phone.text(/^Offline · last updated .*\d:\d\d$/)).toBeVisible();
  await expect(phone.text('About 7:00–23:00')).toBeVisible();
  await phone.voteButton('Usable').click();
  await expect(phone.alert('Connect to send')).toBeVisible();
  await expect(phone.text('3 votes, 100% usable')).toBeVisible();
  expect(phone.requests.join()).not.toContain('/vote');
});

test('11. Suggest and apply', async ({server, phone, database}) => {
  const spot = await server.addSpot({hoursText: '9:00–17:00'});
  await phone.launch({as: await server.signedIn()});
  await phone.tap('Details');
  await phone.tap('Suggest edit');
  await phone.field('Hours').fill('7:00–23:00');
  await phone.tap('Send suggestion');
  await expect(phone.alert('A moderator will review')).toBeVisible();
  await expect(phone.text('9:00–17:00')).toBeVisible();

  await phone.launch({as: await server.signedIn({isModerator: true})});
  await phone.openTab('Account');
  await phone.tap('Moderation queue');
  await expect(
    phone.role('group', 'Hours: from 9:00–17:00 to 7:00–23:00'),
  ).toBeVisible();
  await phone.tap('Apply');
  await expect(phone.text('No open suggestions')).toBeVisible();

  expect((await server.visitor.read(`/spots/${spot.id}`)).hoursText).toBe(
    '7:00–23:00',
  );
  const {rows} = await database.pool.query(
    'select state, changes from suggestions',
  );
  expect(rows).toEqual([
    {state: 'applied', changes: {hoursText: '7:00–23:00'}},
  ]);
});

test('12. Analytics consent', async ({server, phone, page, database}) => {
  const sent = () =>
    phone.requests.filter(request => request === 'POST /events');
  async function useTheApp() {
    await phone.tap('Details');
    await phone.tap('Directions');
    await phone.tap('Back');
    await page.clock.fastForward(60_000);
  }
  await server.addSpot();
  await page.clock.install();
  await phone.launch({stored: {ageNoticeAccepted: false}});
  await expect(phone.role('switch')).not.toBeChecked();
  await phone.tap('Agree');
  await useTheApp();

  await phone.openTab('Settings');
  await phone.role('switch').click();
  await page.clock.fastForward(60_000);
  await phone.openTab('Map');
  expect(sent()).toEqual([]);

  await useTheApp();
  const stored = async () =>
    (await database.pool.query('select name from events order by at')).rows;
  await expect
    .poll(stored)
    .toEqual([{name: 'spotOpened'}, {name: 'directionsOpened'}]);
  expect(sent()).not.toEqual([]);
});
