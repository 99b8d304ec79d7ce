import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Lets Android's back button close a part of the screen, not the app. */
export function useBackButton(hasSomethingToClose: boolean, close: () => void) {
  const isActive = useIsFocused() && hasSomethingToClose;
  const onBack = useEffectEvent(close);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
