import {DAY_MS} from '@hitoiki/domain';

import {PLAIN_SPOT} from '../dev/sample/builders';
import {offset} from '../dev/testing/places';
import {standingAt} from './support/Phone';
import {expect, test} from './support/test';

test.describe('Add a spot', () => {
  let person;
  const posted = async () => (await person.read('/me/spots')).spots;

  test.beforeEach(async ({server, phone}) => {
    await server.addSpot({name: '東口喫煙所', ...offset(20)});
    await server.addSpot({name: '東口喫煙所 2', ...offset(25, 25)});
    person = await server.signedIn({hasChosenName: true});
    await phone.launch({
      as: person,
      stored: {filters: {type: 'shop', tags: []}},
    });
    await phone.tap('Add a spot');
    await expect(phone.field('Address')).toHaveValue(/^新宿区/);
  });

  test('says beside each field what is wrong', async ({phone}) => {
    await phone.field('Address').fill('');
    await phone.field('Hours').fill('𠮷'.repeat(201));
    await phone.tap('Post this spot');
    await expect(phone.alert('Enter a name.')).toBeVisible();
    await expect(
      phone.alert('Use at most 200 characters. This has 201.'),
    ).toBeVisible();
    await expect(phone.alert('Give an address')).toBeVisible();
    await phone.field('Entrance or route').fill('By the stairs');
    await expect(phone.alert('Give an address')).toBeHidden();
  });

  test('follows the pin with the address, until one is typed', async ({
    phone,
  }) => {
    const first = await phone.field('Address').inputValue();
    await phone.drag(phone.pin('The spot’s pin'), 100, 0);
    await expect(phone.field('Address')).not.toHaveValue(first);

    await phone.field('Address').fill('Typed');
    const lookedUp = phone.page.waitForResponse(/geocode/);
    await phone.map().click({position: {x: 30, y: 30}});
    await lookedUp;
    await phone.field('Name').fill('Corner');
    await phone.tap('Post this spot');
    await expect.poll(posted).toMatchObject([{address: 'Typed'}]);
    expect((await posted())[0].lng).toBeLessThan(PLAIN_SPOT.lng);
  });

  test('leaves the address empty when it cannot be looked up', async ({
    server,
    phone,
  }) => {
    server.conditions.network = 'failing';
    await phone.map().click({position: {x: 30, y: 30}});
    await expect(phone.field('Address')).toHaveValue('');
  });

  test('needs the pin in view and within 2 km', async ({phone}) => {
    await phone.field('Name').fill('Corner');
    await phone.set({location: standingAt(offset(2100))});
    await phone.tap('Post this spot');
    await expect(phone.alert('within 2 km')).toHaveCount(2);

    await phone.set({location: standingAt(offset(2100), 500)});
    await phone.map().hover({position: {x: 20, y: 20}});
    await phone.page.mouse.down();
    await phone.page.mouse.move(380, 400, {steps: 5});
    await phone.page.mouse.up();
    await phone.tap('Post this spot');
    await expect(phone.alert('out of view')).toHaveCount(2);
    expect(await posted()).toEqual([]);
  });

  test('warns of a duplicate within 30 m, whatever the filters, and still posts', async ({
    phone,
  }) => {
    await phone.field('Name').fill('東口 喫煙所');
    await expect(
      phone.alert('may already be on the map').getByRole('button'),
    ).toHaveText(['東口喫煙所 · 20 m']);
    await phone.tap('Post this spot');
    await expect(phone.role('heading', '東口 喫煙所')).toBeVisible();
    await phone.tap('Back');
    await expect(phone.pin('東口 喫煙所')).toBeVisible();
  });

  test('makes one spot when a reply is lost and the person tries again', async ({
    phone,
    page,
  }) => {
    await page.route(
      /spots$/,
      route => route.fetch().then(() => route.fulfill({status: 500})),
      {times: 1},
    );
    await phone.field('Name').fill('Corner');
    await phone.tap('Post this spot');
    await expect(phone.alert('Something went wrong')).toBeVisible();
    await phone.tap('Post this spot');
    await expect(phone.role('heading', 'Corner')).toBeVisible();
    expect(await posted()).toHaveLength(1);
  });

  test('keeps what was typed offline, across signing in, and until told to discard', async ({
    server,
    phone,
  }) => {
    await phone.field('Name').fill('Corner');
    await phone.set({isConnected: false});
    await phone.tap('Post this spot');
    await expect(phone.alert('Connect to send')).toBeVisible();
    await phone.set({isConnected: true});

    await person.delete('/auth/sessions/current');
    await phone.tap('Post this spot');
    await phone.field('E-mail address').fill(person.email);
    await phone.tap('Send me a code');
    await expect(phone.field('8-digit code')).toBeVisible();
    await phone.field('8-digit code').fill(server.outbox.codes[0].code);
    await phone.tap('Sign in');
    await expect(phone.field('Name')).toHaveValue('Corner');

    await phone.tap('Back');
    await phone.tap('Cancel');
    await expect(phone.field('Name')).toHaveValue('Corner');
    await phone.tap('Back');
    await phone.tap('Discard');
    await expect(phone.button('List')).toBeVisible();
    expect(await server.stores.spots.idsCreatedBy(person.id)).toEqual([]);
  });

  test('closes without a question when nothing was typed', async ({phone}) => {
    await phone.field('Name').focus();
    await phone.tap('Back');
    await expect(phone.button('List')).toBeVisible();
  });
});

test('the creator edits directly, and after 24 hours suggests', async ({
  server,
  phone,
}) => {
  const creator = await server.signedIn();
  await creator.post('/spots', PLAIN_SPOT);
  await phone.launch({as: creator});
  await phone.openTab('Account');
  await phone.tap('My posts');
  await phone.row(PLAIN_SPOT.name).click();
  await phone.tap('Edit');
  await phone.field('Name').fill('Corrected');
  await phone.tap('Save');
  await expect(phone.role('heading', 'Corrected')).toBeVisible();

  await phone.tap('Edit');
  server.context.clock.advance(DAY_MS);
  await phone.field('Name').fill('Too late');
  await phone.tap('Save');
  await expect(phone.alert('A moderator will review')).toBeVisible();
  await expect(phone.role('heading', 'Corrected')).toBeVisible();
});

test('an imported spot credits its source and invites an address', async ({
  server,
  phone,
}) => {
  await server.addSpot({address: '', source: 'Example City (CC BY 4.0)'});
  await phone.launch({as: await server.signedIn()});
  await phone.tap('Details');
  await expect(phone.text('Source: Example City (CC BY 4.0)')).toBeVisible();
  await expect(phone.text('No address yet')).toBeVisible();
  await phone.tap('Suggest edit');
  await phone.role('checkbox', 'Bench').click();
  await phone.tap('Send suggestion');
  await expect(phone.alert('A moderator will review')).toBeVisible();
});

test('comments stay text, load older ones on demand, and can be deleted', async ({
  server,
  phone,
}) => {
  const spot = await server.addSpot();
  const other = await server.addUser();
  for (let i = 1; i <= 45; i++)
    await server.addComment(spot.id, other.id, `No. ${i}.`);
  await phone.launch({
    as: await server.signedIn({displayName: '{{name}} $t(tab.Map)'}),
  });
  await phone.tap('Details');
  await phone.tap('Show older comments');
  await expect(phone.text('No. 6.')).toBeVisible();
  await expect(phone.text('No. 5.')).toBeHidden();
  await phone.tap('Show older comments');
  await expect(phone.text('No. 1.')).toBeVisible();

  await phone.tap('Comment');
  await phone.field('Your comment').fill('<b>Busy</b> at noon');
  await phone.tap('Post comment');
  await phone.tap('Options for the comment by {{name}} $t(tab.Map)');
  await expect(phone.text('<b>Busy</b> at noon')).toBeVisible();
  await phone.tap('Delete comment');
  await expect(phone.text('<b>Busy</b> at noon')).toBeHidden();
});

test('an author is blocked on this device, and unblocked in Settings', async ({
  server,
  phone,
}) => {
  await server.addComment(
    (await server.addSpot()).id,
    (await server.addUser({displayName: 'Loud'})).id,
    'Rude words',
  );
  await phone.launch();
  await phone.tap('Details');
  await phone.tap('Options for the comment by Loud');
  await phone.tap('Block this person');
  await expect(phone.text('Rude words')).toBeHidden();

  await phone.restart();
  await phone.openTab('Settings');
  await phone.tap('Blocked people');
  await phone.tap('Unblock');
  await phone.restart();
  await phone.tap('Details');
  await expect(phone.text('Rude words')).toBeVisible();
});
