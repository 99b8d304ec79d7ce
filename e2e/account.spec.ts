import {MINUTE_MS} from '@hitoiki/domain';

import {offset} from '../dev/testing/places';
import {hideSpot} from '../server/src/moderation/decisions';
import {expect, test} from './support/test';

test('a favourite is kept, and becomes a removable row when its spot is hidden', async ({
  server,
  phone,
}) => {
  const spot = await server.addSpot({name: 'Plaza'}, {usable: [1, 2, 3]});
  const person = await server.signedIn();
  await phone.launch({as: person});
  await phone.tap('Details');
  await phone.tap('Add to favourites');
  await expect(phone.button('Remove from favourites')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Favourites');
  await expect(phone.row('Plaza')).toContainText('Recently reported usable');

  await hideSpot(server.context, spot.id);
  await phone.openTab('Map');
  await phone.openTab('Favourites');
  await expect(phone.text('No longer listed')).toBeVisible();
  await phone.tap('Remove');
  await expect(phone.text('Tap the heart')).toBeVisible();
  await expect
    .poll(() => person.read('/favourites'))
    .toEqual({spots: [], unlistedIds: []});
});

test('favourites open offline, and leave the device at sign-out', async ({
  server,
  phone,
}) => {
  const spot = await server.addSpot({
    name: 'Far away',
    hoursText: 'All day',
    ...offset(50_000),
  });
  const person = await server.signedIn();
  await person.put(`/favourites/${spot.id}`);
  await phone.launch({as: person});
  await expect.poll(phone.storage).toContain('Far away');

  server.conditions.network = 'offline';
  await phone.restart();
  await phone.openTab('Favourites');
  await phone.row('Far away').click();
  await expect(phone.text('All day')).toBeVisible();
  await phone.tap('Back');

  server.conditions.network = 'normal';
  await phone.openTab('Account');
  await phone.tap('Sign out');
  await expect(phone.text('You are not signed in')).toBeVisible();
  await expect
    .poll(phone.storage)
    .not.toMatch(new RegExp(`Far away|${person.token}|${person.email}`));
  await expect.poll(async () => (await person.get('/me')).status).toBe(401);
});

test('deleting the account says first what goes and what stays', async ({
  server,
  phone,
}) => {
  const person = await server.signedIn();
  const spot = await server.addSpot();
  await person.vote(spot, 'usable');
  await server.addComment(spot.id, person.id, 'It stays');
  await phone.launch({as: person});
  await phone.openTab('Account');
  await phone.tap('Delete account');
  await expect(phone.role('dialog')).toContainText(
    /votes and favourites are deleted.*comments, suggestions and reports stay/s,
  );
  await phone.tap('Delete for good');
  await expect(phone.alert('Your account was deleted.')).toBeVisible();

  await phone.openTab('Map');
  await expect(phone.card()).toContainText('0 votes');
  await phone.tap('Details');
  await expect(phone.text('Former user')).toBeVisible();
});

test('the device’s facts go to the account, which never turns analytics on', async ({
  server,
  phone,
}) => {
  const person = await server.signedIn({analyticsConsent: true});
  await phone.launch({as: person});
  await expect
    .poll(() => person.read('/me'))
    .toMatchObject({
      analyticsConsent: false,
      ageNoticeAccepted: true,
      sessionsCount: 1,
    });
  await phone.openTab('Settings');
  await expect(phone.role('switch')).not.toBeChecked();
});

test('turning consent off drops the events that were waiting', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch({isConnected: false, stored: {analyticsConsent: true}});
  await phone.openTab('Settings');
  await phone.role('switch').click();
  await phone.role('switch').click();
  await phone.openTab('Map');
  await phone.tap('List');
  await phone.set({isConnected: true});
  await expect.poll(phone.calls).toEqual(['analytics listOpened']);
});

test('the review prompt comes once, after a vote in the fifth session', async ({
  server,
  phone,
  stayAway,
}) => {
  await server.addSpots(['A', 'B', 'C'].map(name => ({name})));
  await phone.launch({as: await server.signedIn(), stored: {sessionsCount: 3}});
  await phone.tap('List');
  async function voteOn(name) {
    await phone.row(name).click();
    await Promise.all([
      phone.page.waitForResponse(/vote$/),
      phone.voteButton('Usable').click(),
    ]);
    await phone.tap('Back');
  }

  await stayAway(29 * MINUTE_MS);
  await voteOn('A');
  await stayAway(30 * MINUTE_MS);
  await voteOn('B');
  await voteOn('C');
  expect(await phone.calls()).toEqual(['haptic', 'haptic', 'review', 'haptic']);
});

test('Settings changes the language for good, and opens the store page', async ({
  phone,
}) => {
  await phone.launch();
  await phone.openTab('Settings');
  await phone.tap('Rate the app');
  expect(await phone.calls()).toEqual([
    'open https://store.example.test/hitoiki',
  ]);
  await phone.role('radio', '日本語').click();
  await expect(phone.role('heading', '設定')).toBeVisible();
  await phone.restart();
  await expect(phone.button('リスト')).toBeVisible();
});

test('a message from the push gateway is shown', async ({phone}) => {
  await phone.launch();
  await expect(phone.button('List')).toBeVisible();
  await phone.set({pushMessage: {title: 'Hitoiki', body: 'Hello there'}});
  await expect(phone.alert('Hello there')).toBeVisible();
});
