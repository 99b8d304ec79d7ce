import {HOUR_MS, MINUTE_MS} from '@hitoiki/domain';

/** Too soon, nobody has arrived. Too late, they may no longer be sure. */
export function tripStage(elapsedMs: number): 'onTheWay' | 'ask' | 'over' {
  if (elapsedMs < 2 * MINUTE_MS) return 'onTheWay';
  return elapsedMs <= 2 * HOUR_MS ? 'ask' : 'over';
}
