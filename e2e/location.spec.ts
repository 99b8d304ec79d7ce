import {offset} from '../dev/testing/places';
import {standingAt} from './support/Phone';
import {expect, test} from './support/test';

for (const kind of ['denied', 'off']) {
  test(`location ${kind} leaves a working map, until it is mended in Settings`, async ({
    server,
    phone,
    stayAway,
  }) => {
    await server.addSpots([
      {name: 'Z near', ...offset(50)},
      {name: 'A far', ...offset(300)},
    ]);
    await phone.launch({location: {kind}});
    await expect(phone.pin('Z near')).toBeInViewport();
    await phone.tap('List');
    await expect.poll(phone.rowNames).toEqual(['A far', 'Z near']);
    await expect(phone.row('Z near')).not.toContainText('50 m');

    await phone.tap(/Open settings/);
    expect(await phone.calls()).toEqual([`settings ${kind}`]);
    await phone.set({isInFront: false});
    await phone.set({location: standingAt(offset(0))});
    await stayAway(1000);
    await expect.poll(phone.rowNames).toEqual(['Z near', 'A far']);
    await expect(phone.button(/Open settings/)).toBeHidden();
  });
}

test('the map does not wait for a fix, and a coarse one will do', async ({
  server,
  phone,
}) => {
  await server.addSpots([
    {name: 'Default city'},
    {name: 'Where I am', ...offset(5000)},
  ]);
  await phone.launch({location: {kind: 'searching'}});
  await expect(phone.pin('Default city')).toBeInViewport();
  await phone.set({location: standingAt(offset(5050), 2000)});
  await expect(phone.card()).toContainText('Where I am');

  await phone.launch({location: {kind: 'denied'}});
  await expect(phone.pin('Where I am')).toBeInViewport();
});

test('a late fix does not pull the map from where the person moved it', async ({
  server,
  phone,
}) => {
  await server.addSpot({name: 'Plaza'});
  await phone.launch({location: {kind: 'searching'}});
  await phone.drag(phone.map(), 60, 60);
  await expect(phone.button('Search this area')).toBeVisible();
  await phone.set({location: standingAt(offset(5000))});
  await expect(phone.pin('Your location')).toBeAttached();
  await expect(phone.pin('Plaza')).toBeInViewport();
});

test('coming back after a long while starts from where the person now is', async ({
  server,
  phone,
  stayAway,
}) => {
  await server.addSpots([
    {name: 'Morning'},
    {name: 'Evening', ...offset(5000)},
  ]);
  await phone.launch();
  await expect(phone.card()).toContainText('Morning');
  await phone.set({isInFront: false});
  await phone.set({location: standingAt(offset(5000))});
  await stayAway(3_600_000);
  await expect(phone.card()).toContainText('Evening');
});
