import {expect, test} from './support/test';

test.use({viewport: {width: 1000, height: 900}});

test('the panel seeds every status, signs in, cuts the network and moves the clock', async ({
  server,
  phone,
  page,
}) => {
  const app = page.frameLocator('iframe');
  await page.goto(server.url);
  await Promise.all([
    page.waitForEvent('load', {timeout: 60_000}),
    phone.tap('Reset the sample data'),
  ]);
  await app.getByRole('button', {name: 'Agree'}).click();
  for (const status of ['verified', 'needsCheck', 'warning']) {
    await expect(app.locator(`.pin-${status}`).first()).toBeAttached();
  }

  await Promise.all([
    page.waitForEvent('frameattached'),
    phone.tap('moderator@example.test'),
  ]);
  await app.getByRole('tab', {name: 'Account'}).click();
  await expect(app.getByText('Moderation queue')).toBeVisible();
  await phone.tap('offline');
  await expect(app.getByText('Offline', {exact: true})).toBeVisible();
  await phone.tap('+61 days');
  await expect(phone.text('61.0 days ahead')).toBeVisible();
  await phone.tap('Run the daily job');
  await expect(phone.text(/recounted \d{3} spots/)).toBeVisible();
});
