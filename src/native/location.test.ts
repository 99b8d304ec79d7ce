import Geolocation from '@react-native-community/geolocation';
import {AppState, Linking, PermissionsAndroid, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';

import {createLocation} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({isLocationEnabled: jest.fn()}));

const FOUND = {kind: 'found', fix: {lat: 35, lng: 139, accuracyM: 2000}};
const [DENIED, UNAVAILABLE, TIMEOUT] = [1, 2, 3];

const deviceWatches = new Set();
let location, granted, answerPrompt;

const settle = () => new Promise(resolve => setTimeout(resolve));

async function watch(askAgain = false) {
  const states = [];
  const stop = location.watch(state => states.push(state), {askAgain});
  await settle();
  return {states, stop, latest: () => states.at(-1)};
}

function sendFix() {
  const coords = {latitude: 35, longitude: 139, accuracy: 2000};
  deviceWatches.forEach(({found}) => found({coords}));
}

function fail(code, message = '') {
  const error = {code, message, PERMISSION_DENIED: DENIED};
  deviceWatches.forEach(({failed}) => failed(error));
  return settle();
}

beforeEach(() => {
  jest.clearAllMocks();
  deviceWatches.clear();
  granted = [PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION];
  isLocationEnabled.mockResolvedValue(true);
  Geolocation.clearWatch.mockImplementation(id => deviceWatches.delete(id));
  Geolocation.watchPosition.mockImplementation((found, failed) => {
    const id = {found, failed};
    deviceWatches.add(id);
    return id;
  });
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission => granted.includes(permission));
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(() => new Promise(resolve => (answerPrompt = resolve)));
  location = createLocation();
});

test('a coarse fix is a fix, and asks for nothing more', async () => {
  const {latest} = await watch();
  sendFix();

  expect(latest()).toEqual(FOUND);
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test.each([UNAVAILABLE, TIMEOUT])(
  'error %i goes on searching, or keeps the last fix',
  async code => {
    const {latest} = await watch();
    await fail(code);
    expect(latest()).toEqual({kind: 'searching'});

    sendFix();
    await fail(code);
    expect(latest()).toEqual(FOUND);
  },
);

test.each([
  ['a refusal', DENIED, ''],
  ['a restriction', UNAVAILABLE, 'This application is not authorized to use'],
])('%s is denied', async (_, code, message) => {
  const {latest} = await watch();
  await fail(code, message);

  expect(latest()).toEqual({kind: 'denied'});
});

test.each([DENIED, UNAVAILABLE])(
  'error %i is off when the device has location off',
  async code => {
    const {latest} = await watch();
    isLocationEnabled.mockResolvedValue(false);
    await fail(code);

    expect(latest()).toEqual({kind: 'off'});
  },
);

test('overlapping screens share one watch, which ends with the last', async () => {
  const first = await watch();
  const second = await watch();
  expect(deviceWatches.size).toBe(1);

  first.stop();
  sendFix();
  expect(first.states).not.toContainEqual(FOUND);
  expect(second.latest()).toEqual(FOUND);

  second.stop();
  expect(deviceWatches.size).toBe(0);
});

test('a watch that ends at once leaves nothing running', async () => {
  const report = jest.fn();
  location.watch(report, {askAgain: false})();
  await settle();

  expect(deviceWatches.size).toBe(0);
  expect(report).not.toHaveBeenCalled();
});

test('a refusal is mended in the app’s own settings', () => {
  location.openSettings('denied');

  expect(Linking.openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('an earlier refusal is learnt before the watch starts', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_, failed) => {
      if (deviceWatches.size > 0) return;
      failed({code: DENIED, PERMISSION_DENIED: DENIED});
    });

    expect((await watch()).states).toEqual([{kind: 'denied'}]);
  });
} else {
  test('the watch that the prompt itself restarts waits for its answer', async () => {
    const answer = granted.splice(0);
    (await watch()).stop();
    const {states, latest} = await watch();
    expect(states).toEqual([]);

    granted = answer;
    answerPrompt();
    await settle();
    sendFix();

    expect(latest()).toEqual(FOUND);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
  });

  test('after a refusal, only `askAgain` prompts', async () => {
    granted = [];
    await watch();
    answerPrompt();

    expect((await watch()).latest()).toEqual({kind: 'denied'});
    expect(deviceWatches.size).toBe(0);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);

    await watch(true);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(2);
  });

  test('switching location on in Quick Settings resumes the search', async () => {
    isLocationEnabled.mockResolvedValueOnce(false);
    const {states} = await watch();

    new Map(AppState.addEventListener.mock.calls).get('focus')();
    await settle();

    expect(states).toEqual([{kind: 'off'}, {kind: 'searching'}]);
  });

  test('location is switched on in the device’s settings', () => {
    location.openSettings('off');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
}
