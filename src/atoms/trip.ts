import {P} from 'ts-pattern';

import {storedAtom} from './storedAtom';

export interface Trip {
  spotId: string;
  spotName: string;
  startedAt: number;
}

/** The last directions opened. Stored, as the system may end the app meanwhile. */
export const tripAtom = storedAtom<Trip | null>(
  'trip',
  {spotId: P.string, spotName: P.string, startedAt: P.number},
  null,
);
