import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('a connection of %s is reported as %s', (isConnected, expected) => {
  const report = jest.fn();
  createConnectivity().watch(report);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({isConnected, isInternetReachable: false});

  expect(report).toHaveBeenCalledWith(expected);
});

test('no third party is polled', () => {
  createConnectivity();
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
