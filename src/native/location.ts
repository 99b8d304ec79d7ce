import {AppState, Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';

import type {LocationService, LocationState} from '@/services/location';

import {createAndroidPermission} from './androidPermission';
import {watchFixes} from './watchFixes';

const isAndroid = Platform.OS === 'android';

/** One watch of the device, shared by the screens that listen. */
export function createLocation(): LocationService {
  const isPermitted = createAndroidPermission();
  const listeners = new Set<(state: LocationState) => void>();
  let latest: LocationState = {kind: 'searching'};
  let running: {stop?: () => void} | undefined;

  function stop() {
    running?.stop?.();
    running = undefined;
  }

  async function restart(askAgain: boolean) {
    stop();
    const attempt: typeof running = (running = {});

    function report(state: LocationState) {
      if (running !== attempt) return;
      latest = state;
      listeners.forEach(listener => listener(state));
    }

    // The library has no code for "switched off": iOS calls it a refusal, and
    // Android a lack of signal. A real lack of signal keeps the last fix.
    async function explain(isRefusal: boolean) {
      if (!(await isLocationEnabled())) report({kind: 'off'});
      else if (isRefusal) report({kind: 'denied'});
      else if (latest.kind !== 'found') report({kind: 'searching'});
    }

    if (isAndroid) {
      const isRefused = !(await isPermitted(askAgain));
      await explain(isRefused);
      if (isRefused || running !== attempt) return;
    }
    attempt.stop = watchFixes(
      fix => report({kind: 'found', fix}),
      isRefusal => void explain(isRefusal),
    );
  }

  // Quick Settings can switch location on without the app leaving the front.
  if (isAndroid) {
    AppState.addEventListener('focus', () => {
      if (running && latest.kind === 'off') void restart(false);
    });
  }

  return {
    watch(listener, {askAgain}) {
      listeners.add(listener);
      void restart(askAgain);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stop();
      };
    },
    openSettings(cause) {
      // iOS lets an app open only its own page.
      void (isAndroid && cause === 'off'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings());
    },
  };
}
