import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {viewerAtom} from '@/atoms/account';
import {isOfflineAtom} from '@/atoms/connection';
import {showToast} from '@/modals/showToast';

/**
 * Stands before every write. Offline, it refuses. A visitor is asked to sign
 * in, and if they do, the write goes ahead once they are back on this screen.
 */
export function useWriteGate() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const waiting = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const write = waiting.current;
      waiting.current = undefined;
      if (store.get(viewerAtom)) write?.();
    }, [store]),
  );

  return (write: () => void) => {
    if (store.get(isOfflineAtom)) {
      showToast(t('failure.offline'));
    } else if (store.get(viewerAtom)) {
      write();
    } else {
      waiting.current = write;
      navigation.navigate('SignIn');
    }
  };
}
