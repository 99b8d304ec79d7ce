import {offset} from '../dev/testing/places';
import {expect, test} from './support/test';

const VERIFIED = {usable: [1, 2, 3]};
const WARNING = {notUsable: [1, 2, 3]};

test('from launch to walking directions in one tap', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Gone', type: 'shop', ...offset(20)}, WARNING);
  await server.addSpot({name: 'Unchecked', type: 'shop', ...offset(60)});
  await server.addSpot({name: 'Good', ...offset(0, 600)}, VERIFIED);
  await phone.launch();

  await expect(phone.card()).toContainText('Nearest usableGood600 m');
  await expect(phone.pin('Good')).toBeInViewport();
  await expect(phone.button('Search this area')).toBeHidden();
  await phone.tap('Directions');
  expect(await phone.calls()).toEqual([
    'open https://www.google.com/maps/dir/?api=1&destination=35.689600,139.707244&travelmode=walking',
  ]);
  expect(phone.searches()).toHaveLength(1);

  await phone.role('checkbox', 'Shop').click();
  await expect(phone.card()).toContainText('NearestUnchecked');
});

test('panning sends nothing, a tap sends one request, and Locate goes back', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Plaza'});
  await server.addSpot({name: 'North', ...offset(1000)});
  await phone.launch();
  await expect(phone.pin('Plaza')).toBeVisible();

  await phone.drag(phone.map(), 0, 450);
  await expect(phone.button('Search this area')).toBeVisible();
  expect(phone.searches()).toHaveLength(1);
  await phone.tap('Search this area');
  await expect(phone.pin('North')).toBeVisible();
  expect(phone.searches()).toHaveLength(2);

  await phone.tap('Search near me');
  await expect(phone.pin('Plaza')).toBeInViewport();
  await expect.poll(phone.searches).toHaveLength(3);
  await expect(phone.button('Search this area')).toBeHidden();
});

test('a slow old reply never replaces a newer one', async ({server, phone}) => {
  await server.addSpots([
    {name: 'Old', ...offset(-100)},
    {name: 'New', ...offset(1000)},
  ]);
  const release = await phone.holdReplies(/spots\?/, 1);
  await phone.launch();
  await phone.drag(phone.map(), 0, 450);
  await phone.tap('Search this area');
  await expect(phone.pin('New')).toBeVisible();
  release();
  await phone.tap('List');
  await expect.poll(phone.rowNames).toEqual(['New']);
});

test('too wide a view asks to zoom in, on the map and the list', async ({
  server,
  phone,
  page,
}) => {
  await server.addSpot({name: 'Plaza'});
  await phone.launch();
  await phone.map().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.text('Zoom in to see spots')).toBeVisible({
      timeout: 300,
    });
  }).toPass();
  await expect(phone.button('Search this area')).toBeHidden();

  await phone.tap('List');
  await expect(phone.role('heading', 'Zoom in to see spots')).toBeVisible();
  await phone.tap('Zoom in here');
  await expect(phone.row('Plaza')).toBeVisible();
});

test('more than 300 spots is said on the map and the list', async ({
  server,
  phone,
}) => {
  await server.addSpots(Array.from({length: 301}, (_, i) => offset(i, i)));
  await phone.launch();
  await expect(phone.text('More than 300 spots')).toBeVisible();
  await phone.tap('List');
  await expect(phone.text('More than 300 spots')).toBeVisible();
});

test('overlapping pins cluster, but never a warning or the selected one', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Selected', ...offset(200)}, VERIFIED);
  await server.addSpot({name: 'Gone', ...offset(200, -5)}, WARNING);
  await server.addSpot({name: 'Inner', ...offset(264)}, VERIFIED);
  await server.addSpot({name: 'Outer', ...offset(290)});
  await phone.launch();

  const cluster = phone.pin('2 spots, some recently reported usable');
  await expect(cluster).toHaveClass('pin-verifiedCluster2');
  await expect(phone.pin('Selected')).toHaveClass('pin-verifiedSelected');
  await expect(phone.pin('Gone')).toBeVisible();
  await cluster.click();
  await expect(phone.pin('Outer')).toHaveClass('pin-needsCheck');
  await expect(phone.button('Search this area')).toBeHidden();
});

test('swiping the card reaches every spot at one position', async ({
  server,
  phone,
}) => {
  const spots = await server.addSpots(
    ['Aaa', 'Bbb', 'Ccc'].map(name => ({name, ...offset(100)})),
  );
  const [first, second, third] = spots.sort((a, b) => (a.id < b.id ? -1 : 1));
  await phone.launch();
  await expect(phone.card()).toContainText(first.name);

  for (const [dx, {name}] of [
    [-150, second],
    [-150, third],
    [-150, third],
    [150, second],
  ]) {
    await phone.card().hover();
    await phone.drag(phone.card(), dx, 0);
    await expect(phone.card()).toContainText(name);
    await expect(phone.pin(name)).toHaveClass(/Selected/);
  }
});

test('chips deselect their opposites, are remembered, and can be cleared', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Plaza'});
  await phone.launch();
  await phone.tap('List');
  for (const chip of [
    'Public',
    'Shop',
    'Indoor',
    'Outdoor',
    'Free only',
    'Roofed',
    'Bench',
    'Cigarettes',
  ]) {
    await phone.role('checkbox', chip).click();
  }
  await phone.restart();
  await phone.tap('List');
  await expect(
    phone.role('heading', 'No spots fit these filters'),
  ).toBeVisible();
  expect(phone.searches().at(-1)).toMatch(
    /type=shop&condition=free&tags=outdoor,roofed,bench,cigarette$/,
  );
  await phone.tap('Clear filters');
  await expect(phone.row('Plaza')).toBeVisible();
});

test('the list has skeleton rows, and can search wider without the map', async ({
  server,
  phone,
}) => {
  await server.addSpots([
    {name: 'Z near', ...offset(120)},
    {name: 'A far', ...offset(1200)},
  ]);
  const release = await phone.holdReplies(/spots\?/);
  await phone.launch();
  await phone.tap('List');
  await expect(phone.role('progressbar')).toBeVisible();
  release();
  await phone.button('Search a wider area').press('Enter');
  await expect.poll(phone.rowNames).toEqual(['Z near', 'A far']);
  await expect(phone.row('A far')).toContainText('1.2 km');
});

test('text typed through an IME finds a spot anywhere, whatever the filters', async ({
  server,
  phone,
  page,
}) => {
  await server.addSpot({
    name: '駅前喫煙所',
    address: '渋谷区道玄坂',
    ...offset(-3500),
  });
  await phone.launch({
    location: {kind: 'denied'},
    stored: {filters: {type: 'shop', tags: []}},
  });
  const ime = await page.context().newCDPSession(page);
  await phone.role('searchbox').click();
  await ime.send('Input.imeSetComposition', {
    text: 'しぶや',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await expect(phone.text('No spot matches that')).toBeVisible();
  await ime.send('Input.insertText', {text: '渋谷'});
  await expect(phone.role('searchbox')).toHaveValue('渋谷');

  await phone.row('駅前喫煙所').click();
  await expect(phone.pin('駅前喫煙所')).toBeInViewport();
  await expect(phone.card()).toContainText('駅前喫煙所');
});

test('Share sends the name, the address and a link that needs no app', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'A & B', address: '新宿3-38'});
  await phone.launch();
  await phone.tap('Details');
  await phone.tap('Share');
  expect(await phone.calls()).toEqual([
    'share A & B\n新宿3-38\nhttps://www.google.com/maps/search/?api=1&query=35.689600,139.700600',
  ]);
});
