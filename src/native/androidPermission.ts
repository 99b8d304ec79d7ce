import {PermissionsAndroid} from 'react-native';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

/**
 * The geolocation library would prompt at every watch until it had precise
 * location. Each prompt sends the app to the background and back, which starts
 * a new watch, so it would never stop.
 */
export function createAndroidPermission() {
  let prompt: Promise<unknown> | undefined;

  return async function isPermitted(askAgain: boolean): Promise<boolean> {
    if (await PermissionsAndroid.check(COARSE)) return true;
    if (askAgain || !prompt) {
      prompt = PermissionsAndroid.requestMultiple([FINE, COARSE]);
    }
    // A prompt that could not be shown granted nothing.
    await prompt.catch(() => {});
    return PermissionsAndroid.check(COARSE);
  };
}
