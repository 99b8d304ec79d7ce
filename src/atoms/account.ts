import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';
import {P} from 'ts-pattern';

import type {SignInReply, User} from '@hitoiki/domain';

import {servicesAtom} from '@/services/useServices';

import {storedAtom} from './storedAtom';

const storedUserAtom = storedAtom<User | null>(
  'user',
  {id: P.string, email: P.string, displayName: P.string},
  null,
);

/** Null for a visitor. A late reply about someone who has left is ignored. */
export const userAtom = atom(
  get => get(storedUserAtom),
  (get, set, user: User) => {
    if (user.id === get(storedUserAtom)?.id) set(storedUserAtom, user);
  },
);

export const viewerAtom = atom(get => get(userAtom)?.id ?? null);

/** Read once a run. An unreadable token is none, which the next 401 mends. */
export const tokenAtom = atomWithDefault<Promise<string | null>>(get =>
  get(servicesAtom)
    .tokenStore.read()
    .catch(() => null),
);

export const signInAtom = atom(
  null,
  async (get, set, {token, user}: SignInReply) => {
    await get(servicesAtom).tokenStore.write(token);
    set(tokenAtom, Promise.resolve(token));
    set(storedUserAtom, user);
  },
);

export const forgetAccountAtom = atom(null, (get, set) => {
  set(storedUserAtom, null);
  set(tokenAtom, Promise.resolve(null));
  void get(servicesAtom).tokenStore.clear();
});

/** Set by a 401, and cleared once the sign-in screen has opened. */
export const needsSignInAtom = atom(false);
