import {atom, useAtomValue} from 'jotai';

import type {Services} from './services';

const handedInAtom = atom<Services | null>(null);

/** In jotai's context, so that stored atoms reach the services as hooks do. */
export const servicesAtom = atom(
  get => {
    const services = get(handedInAtom);
    if (!services) throw new Error('No services were handed to the app.');
    return services;
  },
  (_get, set, services: Services) => set(handedInAtom, services),
);

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
