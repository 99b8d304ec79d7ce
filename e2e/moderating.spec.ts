import {setModerator} from '../server/src/accounts/rules';
import {expect, test} from './support/test';

async function openQueue({server, phone}, tab) {
  const moderator = await server.signedIn({isModerator: true});
  await phone.launch({as: moderator});
  await phone.openTab('Account');
  await phone.tap('Moderation queue');
  await phone.openTab(tab);
  return moderator;
}

test('the third report hides a spot, until a moderator restores it', async ({
  server,
  phone,
}) => {
  const path = `/spots/${(await server.addSpot()).id}`;
  const [person, ...others] = await server.crowd(3);
  for (const other of others)
    await other.post(`${path}/reports`, {reason: 'closed'});
  await phone.launch({as: person});
  await phone.tap('Details');
  await phone.tap('Report');
  await phone.tap('Send report');
  await expect(phone.alert('Choose a reason.')).toBeVisible();
  await phone.role('radio', 'Closed or removed').click();
  await phone.tap('Send report');
  await expect(phone.role('heading', 'No longer listed')).toBeVisible();

  await openQueue({server, phone}, 'Reports');
  await expect(phone.text('Hidden by reports')).toBeVisible();
  await phone.button('Hide spot').first().click();
  await expect(phone.text('No open reports')).toBeVisible();
  await phone.openTab('Hidden');
  await phone.tap('Restore');
  await expect(phone.text('No hidden spots')).toBeVisible();
  expect((await server.visitor.get(path)).status).toBe(200);
});

test('a reported comment is hidden from the queue', async ({server, phone}) => {
  const spot = await server.addSpot();
  await server.addComment(spot.id, (await server.addUser()).id, 'Rude words');
  await phone.launch({as: await server.signedIn()});
  await phone.tap('Details');
  await phone.tap(/^Options for/);
  await phone.tap('Report comment');
  await phone.role('radio', 'Inappropriate content').click();
  await phone.tap('Send report');
  await expect(phone.alert('A moderator will review')).toBeVisible();

  await openQueue({server, phone}, 'Reports');
  await expect(phone.text('Rude words')).toBeVisible();
  await phone.tap('Hide comment');
  await expect(phone.text('No open reports')).toBeVisible();
  expect((await server.visitor.read(`/spots/${spot.id}`)).comments).toEqual([]);
});

test('a queue of 200 pages in as it scrolls, and keeps its place', async ({
  server,
  phone,
  page,
}) => {
  const spots = await server.addSpots(
    Array.from({length: 200}, (_, i) => ({name: `Spot ${i + 1}`})),
  );
  const people = await server.crowd(4);
  for (const [i, {id}] of spots.entries()) {
    await people[i % 4].post(`/spots/${id}/suggestions`, {
      changes: {hoursText: 'Never'},
    });
  }
  await openQueue({server, phone}, 'Suggestions');
  await phone.button('Spot 1').hover();
  const last = phone.role('group', 'Spot 200');
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(last).toBeInViewport({timeout: 100});
  }).toPass({intervals: [100]});

  await last.getByRole('button', {name: 'Reject'}).click();
  await expect(last).toBeHidden();
  await expect(phone.role('group', 'Spot 199')).toBeInViewport();
});

test('someone who is no longer a moderator is refused, with a toast', async ({
  server,
  phone,
}) => {
  const {email} = await openQueue({server, phone}, 'Suggestions');
  await setModerator(server.context, email, false);
  await phone.openTab('Reports');
  await expect(phone.alert('not allowed')).toBeVisible();

  await phone.restart();
  await phone.openTab('Account');
  await expect(phone.button('My posts')).toBeVisible();
  await expect(phone.button('Moderation queue')).toBeHidden();
});
