import {Platform} from 'react-native';
import Config from 'react-native-config';
import {getBuildNumber, getVersion} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';

import type {AppInfo} from '@/services/services';

export function readAppInfo(): AppInfo {
  if (!Config.API_URL) {
    throw new Error(
      'This build has no API_URL. Copy .env.example to .env, and build the app again.',
    );
  }
  return {
    version: `${getVersion()} (${getBuildNumber()})`,
    apiUrl: Config.API_URL,
    contactEmail: Config.CONTACT_EMAIL ?? '',
    storePageUrl:
      Platform.OS === 'ios'
        ? `https://apps.apple.com/app/id${Config.APP_STORE_ID}?action=write-review`
        : `https://play.google.com/store/apps/details?id=${Config.PLAY_STORE_ID}`,
    deviceLanguages: getLocales().map(locale => locale.languageCode),
  };
}
