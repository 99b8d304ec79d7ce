import {isMatching, type P} from 'ts-pattern';

import type {DeviceStorage} from '@/services/services';

/** Raising it needs a migration here, or people lose what they had stored. */
const FORMAT_VERSION = 1;

export function writeStored(
  storage: DeviceStorage,
  key: string,
  value: unknown,
) {
  storage.write(key, JSON.stringify({version: FORMAT_VERSION, value}));
}

/** What cannot be read, or has another shape, counts as never stored. */
export function readStored<Value>(
  storage: DeviceStorage,
  key: string,
  shape: P.Pattern<Value>,
): Value | undefined {
  try {
    const stored: unknown = JSON.parse(storage.read(key) ?? 'null');
    const envelope = {version: FORMAT_VERSION, value: shape as P.Pattern};
    return isMatching(envelope, stored)
      ? (stored as {value: Value}).value
      : undefined;
  } catch {
    return undefined;
  }
}
