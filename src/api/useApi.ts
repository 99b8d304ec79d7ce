import {createContext, use} from 'react';

import type {Api} from './routes';

export const ApiContext = createContext<Api | null>(null);

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi needs the ApiContext that App provides.');
  return api;
}
