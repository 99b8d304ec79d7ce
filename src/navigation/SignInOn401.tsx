import {useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useEffect} from 'react';

import {needsSignInAtom} from '@/atoms/account';

/** Opens the sign-in screen over whatever is in front, which stays as it is. */
export default function SignInOn401() {
  const navigation = useNavigation();
  const [needsSignIn, setNeedsSignIn] = useAtom(needsSignInAtom);

  useEffect(() => {
    if (!needsSignIn) return;
    setNeedsSignIn(false);
    navigation.navigate('SignIn');
  }, [navigation, needsSignIn, setNeedsSignIn]);

  return null;
}
