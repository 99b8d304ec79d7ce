import {Platform} from 'react-native';
import Config from 'react-native-config';

import {readAppInfo} from './appInfo';

jest.mock('react-native-config', () => ({
  APP_STORE_ID: '123',
  PLAY_STORE_ID: 'app.hitoiki',
}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '7',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'ko'}, {languageCode: 'ja'}],
}));

test('describes the build, with the page of its own store', () => {
  Config.API_URL = 'https://api.example.test';

  expect(readAppInfo()).toEqual({
    version: '1.2.0 (7)',
    apiUrl: 'https://api.example.test',
    contactEmail: '',
    deviceLanguages: ['ko', 'ja'],
    storePageUrl: Platform.select({
      ios: 'https://apps.apple.com/app/id123?action=write-review',
      android: 'https://play.google.com/store/apps/details?id=app.hitoiki',
    }),
  });
});

test('a build with no API address says so', () => {
  Config.API_URL = '';

  expect(readAppInfo).toThrow(/no API_URL/);
});
