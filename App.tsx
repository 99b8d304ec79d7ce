import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as AtomProvider} from 'jotai';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ApiContext} from '@/api/useApi';
import CrashBoundary from '@/components/CrashBoundary';
import RootNavigator from '@/navigation/RootNavigator';
import BackgroundWork from '@/runtime/BackgroundWork';
import {createRuntime} from '@/runtime/createRuntime';
import type {Services} from '@/services/services';

export default function App({services}: {services: Services}) {
  const [{store, api, queryClient, i18n}] = useState(() =>
    createRuntime(services),
  );

  return (
    <AtomProvider store={store}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <RootSiblingParent>
                  <StatusBar barStyle="dark-content" />
                  <BackgroundWork />
                  <CrashBoundary>
                    <RootNavigator />
                  </CrashBoundary>
                </RootSiblingParent>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </ApiContext>
    </AtomProvider>
  );
}
