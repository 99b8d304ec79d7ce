import {DEFAULT_CENTRE} from '@hitoiki/domain';

import type {LocationState} from '@/services/location';
import type {DeviceStorage, PushMessage} from '@/services/services';

/** The pretend phone. The panel and the app's frame share it by localStorage. */
export interface Device {
  location: LocationState;
  isConnected: boolean;
  isInFront: boolean;
  clockOffsetMs: number;
  textScale: number;
  token: string | null;
  pushMessage: PushMessage | null;
  /** What the app asked of the phone, oldest first. */
  calls: string[];
}

const NEW_DEVICE: Device = {
  location: {kind: 'found', fix: {...DEFAULT_CENTRE, accuracyM: 15}},
  isConnected: true,
  isInFront: true,
  clockOffsetMs: 0,
  textScale: 1,
  token: null,
  pushMessage: null,
  calls: [],
};

const keyOf = (part: keyof Device) => `device.${part}`;

export function readDevice<Part extends keyof Device>(
  part: Part,
): Device[Part] {
  const stored = localStorage.getItem(keyOf(part));
  return stored ? (JSON.parse(stored) as Device[Part]) : NEW_DEVICE[part];
}

export function setDevice<Part extends keyof Device>(
  part: Part,
  value: Device[Part],
) {
  localStorage.setItem(keyOf(part), JSON.stringify(value));
  // The browser tells only other frames.
  dispatchEvent(new StorageEvent('storage', {key: keyOf(part)}));
}

/** Reports the present value, and then each change. */
export function watchDevice<Part extends keyof Device>(
  part: Part,
  report: (value: Device[Part]) => void,
) {
  const listener = ({key}: StorageEvent) => {
    if (key === keyOf(part)) report(readDevice(part));
  };
  report(readDevice(part));
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export function recordCall(call: string) {
  setDevice('calls', [...readDevice('calls'), call].slice(-50));
}

export const browserStorage: DeviceStorage = {
  read: key => localStorage.getItem(`app.${key}`) ?? undefined,
  write: (key, value) => localStorage.setItem(`app.${key}`, value),
  remove: key => localStorage.removeItem(`app.${key}`),
};
