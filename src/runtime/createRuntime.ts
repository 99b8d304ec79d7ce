import {createStore} from 'jotai';

import {createClient} from '@/api/client';
import {queryKeys} from '@/api/queryKeys';
import {createApi} from '@/api/routes';
import {forgetAccountAtom, viewerAtom} from '@/atoms/account';
import {languageChoiceAtom} from '@/atoms/preferences';
import {countSessionAtom} from '@/atoms/usage';
import {createI18n} from '@/i18n/createI18n';
import {languageFor} from '@/i18n/languages';
import type {Services} from '@/services/services';
import {servicesAtom} from '@/services/useServices';

import {createQueryClient} from './createQueryClient';
import {keepOfflineCopies} from './offlineCopies';

/** What lives for one run of the app, all of it ready for the first render. */
export function createRuntime(services: Services) {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(countSessionAtom);

  let viewer = store.get(viewerAtom);
  // The iOS Keychain outlives an uninstall, so a visitor may still have a token.
  if (!viewer) store.set(forgetAccountAtom);

  const language = () =>
    languageFor(
      store.get(languageChoiceAtom),
      services.appInfo.deviceLanguages,
    );
  const i18n = createI18n(language());
  store.sub(languageChoiceAtom, () => void i18n.changeLanguage(language()));

  const queryClient = createQueryClient(i18n);
  keepOfflineCopies(queryClient, store);
  store.sub(viewerAtom, () => {
    queryClient.removeQueries({queryKey: queryKeys.everythingOf(viewer)});
    viewer = store.get(viewerAtom);
  });

  return {store, i18n, queryClient, api: createApi(createClient(store))};
}
