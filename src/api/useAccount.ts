import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useSetAtom, useStore} from 'jotai';

import {forgetAccountAtom, signInAtom, userAtom} from '@/atoms/account';

import {authorizationOf} from './client';
import {queryKeys} from './queryKeys';
import {useApi} from './useApi';

export function useRequestCode() {
  return useMutation({mutationFn: useApi().requestCode});
}

export function useSignIn() {
  const signIn = useSetAtom(signInAtom);
  return useMutation({
    mutationFn: useApi().signIn,
    onSuccess: reply => signIn(reply),
  });
}

export function useUpdateProfile() {
  const setUser = useSetAtom(userAtom);
  return useMutation({
    mutationFn: useApi().updateProfile,
    onSuccess: user => setUser(user),
  });
}

/** The device forgets the token at once, whether or not the server hears. */
export function useSignOut() {
  const api = useApi();
  const store = useStore();
  return async () => {
    const authorization = await authorizationOf(store);
    store.set(forgetAccountAtom);
    if (authorization) await api.signOut(authorization).catch(() => {});
  };
}

export function useDeleteAccount() {
  const queryClient = useQueryClient();
  const forgetAccount = useSetAtom(forgetAccountAtom);
  return useMutation({
    mutationFn: useApi().deleteAccount,
    onSuccess() {
      forgetAccount();
      void queryClient.invalidateQueries({queryKey: queryKeys.everyArea});
    },
  });
}
