import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform, RefreshControl} from 'react-native';

import {createMemoryStores} from './dev/memory/memoryStores';
import {
  heading,
  moveAppTo,
  pressAndroidBack,
  tap,
  type,
} from './dev/testing/phone/gestures';
import {phoneOn} from './dev/testing/phone/phoneOn';
import {offset} from './dev/testing/places';
import {apiOn} from './dev/testing/testApi';

const api = apiOn(() => createMemoryStores());
const phone = phoneOn(api);
let plaza;

beforeEach(async () => {
  plaza = await api.addSpot(
    {name: 'Plaza', lat: 35.6905, lng: 139.7005, tags: ['roofed']},
    {usable: [1, 2, 3]},
  );
  await api.addSpot({name: 'Arcade', ...offset(-300)}, {usable: [1, 2]});
  await api.addSpot(
    {name: 'Subway', ...offset(0, 350)},
    {notUsable: [1, 2, 3]},
  );
});

async function openMap() {
  phone.launch();
  await tap('Agree');
  await screen.findByText('Nearest usable');
}

async function signIn(email) {
  await tap('Account', 'tab');
  await tap('Sign in');
  await type('E-mail address', email);
  await tap('Send me a code');
  await screen.findByText(/^We sent a code/);
  await type('8-digit code', api.outbox.codes[0].code);
  await tap('Sign in');
}

async function openMapAs(details = {}) {
  const user = await api.addUser({hasChosenName: true, ...details});
  await openMap();
  await signIn(user.email);
  await tap('Map', 'tab');
}

/** Opens a screen, waits for some of its text, and comes back. */
async function visit(link, text) {
  await tap(link);
  expect(await screen.findByText(text)).toBeOnTheScreen();
  await tap('Back');
}

describe('every screen renders on native views', () => {
  test('the map, the search, the list and a spot', async () => {
    await openMap();
    fireEvent.press(screen.getByLabelText('Subway, Many not-usable reports'));
    await visit('Details', /^Try instead/);

    await type('Search by name or address', 'arc');
    await tap(/^Arcade, /);
    await tap('List');
    await visit(/^Arcade, /, /1 more vote is needed/);
  });

  test('the forms of a spot, and the favourites', async () => {
    await openMapAs();
    await tap('Details');
    await visit('Suggest edit', 'Send suggestion');
    await visit('Report', 'What is wrong?');

    await tap('Comment');
    await type('Your comment', 'Behind the kiosk');
    await tap('Post comment');
    expect(await screen.findByText('Comment posted.')).toBeOnTheScreen();
    await tap(/^Options for the comment/);
    await tap('Close');

    await tap('Add to favourites');
    await tap('Back');
    await tap('Favourites', 'tab');
    expect(await screen.findByText('Plaza')).toBeOnTheScreen();
  });

  test('a new account, and its first post', async () => {
    await openMap();
    await signIn('new@example.test');
    await heading('Choose a display name');
    await tap('Later');

    await tap('Map', 'tab');
    await tap('Add a spot');
    await type('Name', 'Rooftop');
    await type('Address', '1-1 Shinjuku');
    await tap('Post this spot');
    await heading('Rooftop');
    await tap('Back');

    await tap('Account', 'tab');
    await visit('My posts', 'Rooftop');
    await tap('Delete account');
    expect(await heading('Delete your account?')).toBeOnTheScreen();
  });

  test('the moderation queue', async () => {
    const sender = await api.signedIn();
    await sender.post(`/spots/${plaza.id}/reports`, {reason: 'closed'});
    await sender.post(`/spots/${plaza.id}/suggestions`, {
      changes: {hoursText: 'Mornings'},
    });
    await openMapAs({isModerator: true});
    await tap('Account', 'tab');
    await tap('Moderation queue');
    expect(await screen.findByText(/Mornings/)).toBeOnTheScreen();

    await tap('Reports', 'tab');
    await screen.findByText(/Closed or removed/);
    await tap(/^Hide spot/);
    await screen.findByText('No open reports');
    await tap('Hidden', 'tab');
    expect(await screen.findByText(/Hidden by a moderator/)).toBeOnTheScreen();
  });

  test('the settings and the notices', async () => {
    await openMap();
    await tap('Settings', 'tab');
    await visit('Blocked people', 'Nobody is blocked');
    await visit('Contact', /contact@example.test/);
    await visit('Licences', /OpenStreetMap contributors/);
    await tap('日本語', 'radio');
    expect(await heading('設定')).toBeOnTheScreen();
  });
});

test('a crashed screen offers a way back to the map', async () => {
  const {MapView} = phone.services;
  phone.services.MapView = props => {
    if (props.onMarkerDrop) throw new Error('The form’s map broke.');
    return <MapView {...props} />;
  };
  await openMapAs();
  console.error.mockImplementation(() => {});

  await tap('Add a spot');
  await tap('Back to the map');

  expect(await screen.findByText('Nearest usable')).toBeOnTheScreen();
});

test('directions open the maps app that the phone came with', async () => {
  await openMap();
  await tap('Directions');

  expect(phone.services.links.open).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=35.690500,139.700500&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=35.690500,139.700500&travelmode=walking',
    }),
  );
});

describe('a token in the Keychain', () => {
  test('is cleared by the first launch after an install', async () => {
    await phone.services.tokenStore.write((await api.signedIn()).token);
    await openMap();

    expect(await phone.services.tokenStore.read()).toBeNull();
  });

  test('is kept by a later launch', async () => {
    await openMapAs();
    screen.unmount();
    phone.launch();

    await tap('Account', 'tab');
    await visit('My posts', 'No posts yet');
  });
});

test('location is watched only while a screen that needs it is in front', async () => {
  const expectWatches = count =>
    waitFor(() => expect(phone.locationWatches.size).toBe(count));

  phone.launch();
  await screen.findByText('Agree');
  await expectWatches(0);
  await tap('Agree');
  await expectWatches(1);

  moveAppTo('background');
  await expectWatches(0);
  moveAppTo('active');
  await expectWatches(1);

  await tap('Settings', 'tab');
  await expectWatches(0);
  await tap('Map', 'tab');
  await expectWatches(1);

  await tap('Add a spot');
  await heading('Sign in');
  await expectWatches(0);
});

test('pulling the list down reloads it', async () => {
  await openMapAs();
  await tap('List');
  await screen.findByText('Subway');
  await api.addSpot({name: 'Newcomer'});

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText('Newcomer')).toBeOnTheScreen();
});

test('a vote re-renders only the row of its own spot', async () => {
  // An element gets new props each time that its row is rendered.
  const propsOf = name =>
    screen.getByRole('button', {name: new RegExp(`^${name}, `)}).props;
  const names = ['Plaza', 'Arcade', 'Subway'];
  await openMapAs();
  await tap('List');
  await screen.findByText('Subway');
  const before = names.map(propsOf);

  await tap(/^Arcade, Needs checking/);
  await tap('Usable', 'radio');
  await waitFor(() => expect(api.logLines.join()).toContain('/vote'));
  await tap('Back');
  await screen.findByRole('button', {name: /^Arcade, Recently reported/});

  expect(names.filter((name, i) => propsOf(name) !== before[i])).toEqual([
    'Arcade',
  ]);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes the spot, the search and the list before the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await openMap();
      await tap('List');
      await tap(/^Plaza, /);
      await heading('Plaza');

      pressAndroidBack();
      await type('Search by name or address', 'arc');
      pressAndroidBack();
      await screen.findByRole('button', {name: /^Subway, /});
      pressAndroidBack();
      await screen.findByText('Nearest usable');
      expect(exitApp).not.toHaveBeenCalled();

      pressAndroidBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test('asks before it discards what was typed', async () => {
      await openMapAs();
      await tap('Details');
      await tap('Comment');
      await type('Your comment', 'Half a thought');

      pressAndroidBack();
      await tap('Discard');

      expect(await heading('Plaza')).toBeOnTheScreen();
    });
  });
}
