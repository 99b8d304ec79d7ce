import axios, {type AxiosError, type AxiosInstance, isCancel} from 'axios';

import {SECOND_MS} from '@hitoiki/domain';

import {forgetAccountAtom, needsSignInAtom, tokenAtom} from '@/atoms/account';
import {isServerReachableAtom} from '@/atoms/connection';
import type {AtomStore} from '@/atoms/store';
import {servicesAtom} from '@/services/useServices';

import {failureOf, meansUnreachable} from './failure';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export async function authorizationOf(store: AtomStore) {
  const token = await store.get(tokenAtom);
  return token ? `Bearer ${token}` : undefined;
}

export function createClient(store: AtomStore): AxiosInstance {
  const client = axios.create({
    baseURL: store.get(servicesAtom).appInfo.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });

  client.interceptors.request.use(async request => {
    request.headers.Authorization ??= await authorizationOf(store);
    return request;
  });

  async function learnFrom(error: AxiosError) {
    const failure = failureOf(error);
    if (failure !== 'timeout') {
      store.set(isServerReachableAtom, !meansUnreachable(failure));
    }
    // A 401 for an earlier token says nothing about the present one.
    const sent = error.config?.headers.Authorization;
    if (error.status === 401 && sent === (await authorizationOf(store))) {
      store.set(forgetAccountAtom);
      store.set(needsSignInAtom, true);
    }
  }

  client.interceptors.response.use(
    reply => {
      store.set(isServerReachableAtom, true);
      return reply;
    },
    async (error: AxiosError) => {
      if (!isCancel(error)) await learnFrom(error);
      throw error;
    },
  );

  return client;
}
