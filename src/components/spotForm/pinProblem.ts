import {
  type Bounds,
  isInside,
  MAX_PIN_DISTANCE_M,
  metresBetween,
  type Position,
} from '@hitoiki/domain';

import type {Fix} from '@/services/location';

export type PinProblem = 'outOfView' | 'tooFar';

/** Checked on the device, so that its position never goes with a post. */
export function pinProblem(
  pin: Position,
  visible: Bounds,
  device: Fix | undefined,
): PinProblem | undefined {
  if (!isInside(pin, visible)) return 'outOfView';
  const isTooFar =
    device &&
    metresBetween(device, pin) > MAX_PIN_DISTANCE_M + device.accuracyM;
  return isTooFar ? 'tooFar' : undefined;
}
