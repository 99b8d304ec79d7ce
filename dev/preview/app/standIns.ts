import {serverAnalytics} from '@/api/serverAnalytics';
import type {Services} from '@/services/services';

import {
  browserStorage,
  readDevice,
  recordCall,
  setDevice,
  watchDevice,
} from '../device';
import LeafletMap from './LeafletMap';

const realAnalytics = serverAnalytics(location.origin);

export const standIns: Services = {
  MapView: LeafletMap,
  storage: browserStorage,
  clock: {now: () => Date.now() + readDevice('clockOffsetMs')},
  connectivity: {watch: report => watchDevice('isConnected', report)},
  location: {
    watch: report => watchDevice('location', report),
    openSettings: cause => recordCall(`settings ${cause}`),
  },
  tokenStore: {
    read: async () => readDevice('token'),
    write: async token => setDevice('token', token),
    clear: async () => setDevice('token', null),
  },
  appInfo: {
    version: 'preview',
    apiUrl: location.origin,
    contactEmail: 'contact@example.test',
    storePageUrl: 'https://store.example.test/hitoiki',
    deviceLanguages: navigator.languages.map(
      tag => new Intl.Locale(tag).language,
    ),
  },
  links: {
    open: async url => recordCall(`open ${url}`),
    share: async message => recordCall(`share ${message}`),
  },
  haptics: {confirm: () => recordCall('haptic')},
  review: {prompt: () => recordCall('review')},
  analytics: {
    send(events) {
      recordCall(`analytics ${events.map(event => event.name).join()}`);
      return realAnalytics.send(events);
    },
  },
  push: {
    register: async () => {},
    onMessage: receive =>
      watchDevice('pushMessage', message => {
        if (!message) return;
        setDevice('pushMessage', null);
        receive(message);
      }),
  },
};
