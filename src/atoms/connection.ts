import {atom} from 'jotai';

export const hasNetworkAtom = atom(true);

export const isServerReachableAtom = atom(true);

export const isOfflineAtom = atom(
  get => !get(hasNetworkAtom) || !get(isServerReachableAtom),
);
