import {DAY_MS} from '@hitoiki/domain';

import {offset} from '../dev/testing/places';
import {hideSpot} from '../server/src/moderation/decisions';
import {standingAt} from './support/Phone';
import {expect, test} from './support/test';

test.describe('with an area cached', () => {
  let spot;
  test.beforeEach(async ({server, phone}) => {
    spot = await server.addSpot({name: 'Plaza'}, {usable: [0, 0, 0]});
    await server.addSpot({name: 'Cafe', type: 'shop', ...offset(200)});
    await phone.launch();
    await expect.poll(phone.storage).toContain('Plaza');
  });

  test('launch shows it before any reply, and then refreshes', async ({
    server,
    phone,
  }) => {
    await hideSpot(server.context, spot.id);
    const release = await phone.holdReplies(/spots\?/);
    await phone.launch({location: standingAt(offset(30))});
    await expect(phone.card()).toContainText('Nearest usablePlaza');
    release();
    await expect(phone.pin('Plaza')).toBeHidden();
  });

  test('filters apply to it offline, and offline ends by itself', async ({
    server,
    phone,
  }) => {
    server.conditions.network = 'offline';
    await phone.tap('List');
    await phone.role('checkbox', 'Shop').click();
    await expect(phone.text('Offline')).toBeVisible();
    await expect.poll(phone.rowNames).toEqual(['Cafe']);

    await server.addSpot({name: 'Bar', type: 'shop', ...offset(100)});
    server.conditions.network = 'normal';
    await expect.poll(phone.rowNames).toEqual(['Bar', 'Cafe']);
    await expect(phone.text('Offline')).toBeHidden();
  });

  test('a failed search elsewhere leaves it in place', async ({
    server,
    phone,
  }) => {
    server.conditions.network = 'failing';
    await phone.launch({location: standingAt(offset(9000))});
    await expect(phone.text('Couldn’t update · last updated')).toBeVisible();
    await phone.tap('List');
    await expect.poll(phone.rowNames).toEqual(['Cafe', 'Plaza']);
  });

  test('its status lapses after 60 days offline', async ({
    server,
    phone,
    pass,
  }) => {
    server.conditions.network = 'offline';
    await pass(60.1 * DAY_MS);
    await phone.restart();
    await expect(phone.pin('Plaza')).toHaveClass(/needsCheck/);
    await phone.tap('Details');
    await expect(phone.role('img', 'Needs checking')).toBeVisible();
  });

  test('a spot found to be gone leaves it', async ({server, phone}) => {
    await hideSpot(server.context, spot.id);
    await phone.tap('Details');
    await expect(phone.role('heading', 'No longer listed')).toBeVisible();
    await phone.tap('Back to the map');
    await expect(phone.card()).toContainText('Cafe');
    await expect.poll(phone.storage).not.toContain('Plaza');
  });
});

test('only the last 10 areas are kept', async ({server, phone}) => {
  const spots = await server.addSpots(
    [...'ABCDEFGHIJKL'].map((letter, i) => ({
      name: `Stop ${letter}`,
      ...offset(3000 * i),
    })),
  );
  await phone.launch();
  for (const spot of spots) {
    await phone.set({location: standingAt(spot)});
    await phone.tap('Search near me');
    await expect.poll(phone.storage).toContain(spot.name);
  }
  expect(
    (await phone.storage())
      .match(/(?<=Stop )./g)
      .sort()
      .join(''),
  ).toBe('CDEFGHIJKL');

  server.conditions.network = 'offline';
  await phone.launch({location: standingAt(spots[2])});
  await expect(phone.card()).toContainText('Stop C');
});

test('unreadable storage is dropped, and a failed load is not an empty area', async ({
  server,
  phone,
  page,
}) => {
  server.conditions.network = 'offline';
  await phone.launch({
    stored: {
      area0: {spots: [{id: 1}]},
      filters: {tags: ['gone']},
      lastSearch: 7,
    },
  });
  await page.evaluate(() =>
    localStorage.setItem('app.area1', '{"version":1,"val'),
  );
  await phone.restart();
  await phone.tap('List');
  await expect(phone.role('heading', 'Couldn’t load this')).toBeVisible();
  await expect.poll(phone.storage).not.toContain('app.area');
});

test('a request times out after 15 seconds, with a toast', async ({
  phone,
  page,
}) => {
  await phone.holdReplies(/spots\?/);
  await phone.launch();
  await page.waitForEvent('requestfailed', {timeout: 30_000});
  await expect(phone.alert('That took too long')).toBeVisible();
});

// Written out in full, so that it still stands for version 1 after any change.
test('what version 1 of the device’s storage holds opens whole', async ({
  server,
  phone,
}) => {
  const fetchedAt = Date.now();
  const centre = {lat: 34.7, lng: 135.5};
  const bounds = {south: 34.69, west: 135.49, north: 34.71, east: 135.51};
  const filters = {type: 'shop', tags: ['heated']};
  const spots = [
    {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Kept',
      type: 'shop',
      ...centre,
      address: '梅田1',
      hoursText: '',
      entranceNote: '',
      condition: 'free',
      conditionNote: '',
      tags: ['heated'],
      recentVotes: 3,
      recentUsableVotes: 3,
      lastUsableAt: null,
      notUsableStreak: 0,
      source: null,
      fetchedAt,
    },
  ];
  server.conditions.network = 'offline';
  await phone.launch({
    location: {kind: 'denied'},
    stored: {
      language: 'ja',
      user: {id: 'u', email: 'a@example.test', displayName: 'Walker'},
      filters,
      lastSearch: {camera: {centre, zoom: 16}, bounds},
      area3: {spots, bounds, filters, truncated: false, fetchedAt},
      favourites: {spots, unlistedIds: [], fetchedAt},
    },
  });

  await expect(phone.pin('Kept, 最近')).toBeInViewport();
  await expect(phone.role('checkbox', '加熱式')).toBeChecked();
  await phone.openTab('お気に入り');
  await expect(phone.row('Kept')).toBeVisible();
});
