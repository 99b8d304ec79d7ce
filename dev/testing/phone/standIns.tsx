import {useImperativeHandle} from 'react';
import {Pressable} from 'react-native';

import {type Clock, DEFAULT_CENTRE} from '@hitoiki/domain';

import {serverAnalytics} from '@/api/serverAnalytics';
import type {MapViewProps} from '@/services/map';
import type {Services} from '@/services/services';

function ButtonMap({ref, markers, ...events}: MapViewProps) {
  useImperativeHandle(ref, () => ({moveTo: events.onCameraSettled}));
  return markers.map(({id, label}) => (
    <Pressable
      key={id}
      aria-label={label}
      onPress={() => events.onMarkerPress?.(id)}
    />
  ));
}

/** A phone at Shinjuku Station, with nothing stored on it. */
export function createPhone(apiUrl: string, clock: Clock) {
  const stored = new Map<string, string>();
  const locationWatches = new Set<unknown>();
  let token: string | null = null;

  const services: Services = {
    MapView: ButtonMap,
    clock,
    storage: {
      read: key => stored.get(key),
      write: (key, value) => stored.set(key, value),
      remove: key => stored.delete(key),
    },
    tokenStore: {
      read: async () => token,
      write: async next => void (token = next),
      clear: async () => void (token = null),
    },
    location: {
      watch(report) {
        locationWatches.add(report);
        report({kind: 'found', fix: {...DEFAULT_CENTRE, accuracyM: 10}});
        return () => locationWatches.delete(report);
      },
      openSettings: jest.fn(),
    },
    connectivity: {
      watch(report) {
        report(true);
        return () => {};
      },
    },
    appInfo: {
      version: 'test',
      apiUrl,
      contactEmail: 'contact@example.test',
      storePageUrl: 'https://store.example.test/hitoiki',
      deviceLanguages: ['en'],
    },
    links: {open: jest.fn(async () => {}), share: jest.fn(async () => {})},
    haptics: {confirm: jest.fn()},
    review: {prompt: jest.fn()},
    analytics: serverAnalytics(apiUrl),
  };

  return {services, locationWatches};
}
