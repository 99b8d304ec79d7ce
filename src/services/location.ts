import type {Position} from '@hitoiki/domain';

export interface Fix extends Position {
  accuracyM: number;
}

export type LocationState =
  | {kind: 'found'; fix: Fix}
  /** No fix yet, and one may still come. */
  | {kind: 'searching'}
  | {kind: 'denied'}
  /** Location is switched off for the whole device. */
  | {kind: 'off'};

export interface LocationService {
  /**
   * Reports until the result is called. The app starts a new watch whenever it
   * returns to the front, so only the first watch of a run, or one with
   * `askAgain`, may show the system's permission prompt.
   */
  watch(
    report: (state: LocationState) => void,
    options: {askAgain: boolean},
  ): () => void;
  /** Opens the system page on which the cause can be mended. */
  openSettings(cause: 'denied' | 'off'): void;
}
