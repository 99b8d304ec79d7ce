import {DAY_MS, HOUR_MS, MINUTE_MS} from '@hitoiki/domain';

import {offset} from '../dev/testing/places';
import {expect, test} from './support/test';

const DOUBTED = {usable: [20, 21, 22, 23, 24, 25, 26], notUsable: [0, 0, 0]};

for (const [votes, status, counts, reason] of [
  [
    {usable: [61]},
    'Needs checking',
    '0 votes',
    'No votes in the last 60 days.',
  ],
  [
    {usable: [2, 3]},
    'Needs checking',
    '2 votes, 100% usable',
    '1 more vote is needed',
  ],
  [
    {usable: [2, 5], notUsable: [3, 4]},
    'Needs checking',
    '4 votes, 50% usable',
    'Votes are split.',
  ],
  [
    {usable: [4, 5, 6], notUsable: [7]},
    'Recently reported usable',
    '4 votes, 75% usable',
    'Last reported usable 4 days ago.',
  ],
  [
    {notUsable: [2, 3, 4]},
    'Many not-usable reports',
    '3 votes, 0% usable',
    'Nobody reported it usable',
  ],
]) {
  test(`the status card explains: ${reason}`, async ({server, phone}) => {
    await server.addSpot({name: 'Plaza'}, votes);
    await phone.launch();
    await phone.openFromList('Plaza');
    await expect(phone.text(reason)).toBeVisible();
    await expect(phone.text(counts)).toBeVisible();
    await expect(phone.role('img', status)).toBeVisible();
  });
}

test('the strip of 60 days has a text alternative', async ({server, phone}) => {
  await server.addSpot({}, {usable: [3, 3, 40, 61], notUsable: [40]});
  await phone.launch();
  await phone.tap('Details');
  await expect(
    phone.role(
      'img',
      'Votes in the last 60 days. 3 days ago: 2 usable, 0 not usable. 40 days ago: 1 usable, 1 not usable.',
    ),
  ).toBeVisible();
});

test('the app works the status out from the counts', async ({
  server,
  phone,
  database,
}) => {
  await server.addSpot({name: 'Plaza'}, {notUsable: [1, 2, 3]});
  await database.pool.query(`update spots set status = 'verified'`);
  await phone.launch();
  await expect(phone.pin('Plaza')).toHaveClass('pin-warning');
});

test('fresh doubt shows on the card, row and detail of a verified spot', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Plaza'}, DOUBTED);
  await phone.launch();
  await phone.pin('Plaza, Recently reported usable').click();
  await expect(phone.card()).toContainText('The 3 latest votes say not usable');
  await phone.tap('List');
  await expect(phone.row('Plaza')).toContainText(
    'The 3 latest votes say not usable',
  );
  await phone.row('Plaza').click();
  await expect(
    phone.text(
      'The 3 latest votes all say not usable. Last reported usable 20 days ago.',
    ),
  ).toBeVisible();
});

for (const network of ['normal', 'offline']) {
  test(`a warning offers the nearest spot not in doubt (${network})`, async ({
    server,
    phone,
  }) => {
    await server.addSpot({name: 'Gone'}, {notUsable: [1, 2, 3]});
    await server.addSpot({name: 'Doubted', ...offset(100)}, DOUBTED);
    await server.addSpot({name: 'Good', ...offset(310)}, {usable: [1, 2, 3]});
    await phone.launch();
    await expect(phone.pin('Gone')).toBeVisible();
    server.conditions.network = network;
    await phone.openFromList('Gone');
    await phone.tap('Try instead · 310 m from this spot, Good');
    await expect(phone.role('heading', 'Good')).toBeVisible();
  });
}

test('a vote shows everywhere before its reply, and then counts down', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Plaza'}, {usable: [1, 2]});
  await phone.launch({as: await server.signedIn()});
  await phone.holdReplies(/vote$/);
  await phone.tap('Details');
  await phone.voteButton('Usable').click();

  await expect(phone.text('3 votes, 100% usable')).toBeVisible();
  await expect(phone.text(/You can change this in \d s/)).toBeVisible();
  expect(await phone.calls()).toEqual(['haptic']);
  await phone.tap('Back');
  await expect(phone.pin('Plaza')).toHaveClass(/verified/);
  await phone.openFromList('Plaza, Recently reported usable');
  await expect(phone.voteButton('Not usable')).toBeDisabled();
});

test('a refused vote rolls back with a toast, and ends the wait', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Plaza'}, {usable: [1, 2]});
  await phone.launch({as: await server.signedIn()});
  await phone.tap('Details');
  await expect(phone.text('No comments yet')).toBeVisible();
  server.conditions.network = 'failing';
  await phone.voteButton('Usable').click();

  await expect(phone.alert('Something went wrong')).toBeVisible();
  expect(await phone.voteButton('Usable').isEnabled()).toBe(true);
  await expect(phone.voteButton('Usable')).not.toBeChecked();
  await phone.tap('Back');
  await expect(phone.card()).toContainText('2 votes');
});

test('a search reply from before a vote does not undo it', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Plaza'}, {usable: [1, 2]});
  await phone.launch({as: await server.signedIn()});
  await expect(phone.card()).toBeVisible();
  await server.addSpot({name: 'Newcomer', ...offset(200)});
  const release = await phone.holdReplies(/spots\?/);
  await phone.tap('Search near me');
  await phone.tap('Details');
  await phone.voteButton('Usable').click();
  await phone.tap('Back');

  release();
  await expect(phone.pin('Newcomer')).toBeVisible();
  await expect(phone.card()).toContainText('3 votes');
});

test('one’s own vote says how long it counts, and renews once a day old', async ({
  server,
  phone,
  stayAway,
}) => {
  const person = await server.signedIn();
  await person.vote(await server.addSpot(), 'notUsable');
  await phone.launch({as: person});
  await phone.tap('Details');
  await expect(phone.text('Your vote counts for 60 more days')).toBeVisible();
  await expect(phone.button('Still not usable')).toBeHidden();

  await stayAway(26.5 * DAY_MS);
  await expect(phone.text('Your vote counts for 34 more days')).toBeVisible();
  await phone.tap('Still not usable');
  await expect(phone.text('Your vote counts for 60 more days')).toBeVisible();
  await expect(phone.text('1 vote, 0% usable')).toBeVisible();
});

test('someone back from directions is asked once whether it was usable', async ({
  server,
  phone,
  stayAway,
}) => {
  const spot = await server.addSpot();
  const person = await server.signedIn();
  const question = phone.role('heading', 'Was it usable?');
  await phone.launch({as: person});
  await phone.tap('Directions');
  await stayAway(2 * HOUR_MS + 1);
  await expect(question).toBeHidden();

  await phone.tap('Directions');
  await stayAway(MINUTE_MS);
  await expect(question).toBeHidden();
  await stayAway(MINUTE_MS);
  await phone.tap('Not now');
  await stayAway(MINUTE_MS);
  await expect(question).toBeHidden();

  await phone.tap('Directions');
  await stayAway(10 * MINUTE_MS);
  await phone.tap('Not usable');
  await expect(phone.voteButton('Not usable')).toBeChecked();
  await expect
    .poll(() => person.read(`/spots/${spot.id}`))
    .toMatchObject({myVote: {value: 'notUsable'}});
});

test('the question survives a restart, and waits for the signal', async ({
  server,
  phone,
  pass,
}) => {
  await server.addSpot();
  await phone.launch();
  await phone.tap('Directions');
  await pass(5 * MINUTE_MS);
  await phone.set({isConnected: false});
  await phone.restart();
  await expect(phone.text('Offline')).toBeVisible();
  await expect(phone.text('Was it usable?')).toBeHidden();

  await phone.set({isConnected: true});
  await phone.tap('Usable');
  await expect(phone.role('heading', 'Sign in')).toBeVisible();
});

test('a visitor who votes signs in, and is back on the spot with the vote cast', async ({
  server,
  phone,
}) => {
  const spot = await server.addSpot({name: 'Plaza'});
  await phone.launch();
  await phone.tap('Details');
  await phone.voteButton('Usable').click();

  await phone.field('E-mail address').fill('someone@example.test');
  await phone.tap('Send me a code');
  await phone.field('8-digit code').fill('00000000');
  await phone.tap('Sign in');
  await expect(phone.alert('That code is wrong')).toBeVisible();
  await phone.field('8-digit code').fill(server.outbox.codes[0].code);
  await phone.tap('Sign in');
  await phone.field('Display name').fill('Walker');
  await phone.tap('Save');

  await expect(phone.role('heading', 'Plaza')).toBeVisible();
  await expect(phone.voteButton('Usable')).toBeChecked();
  await expect
    .poll(() => server.visitor.read(`/spots/${spot.id}`))
    .toMatchObject({recentVotes: 1});
});
