import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {viewerAtom} from '@/atoms/account';

import Button from './Button';
import type {IconName} from './Icon';
import Message from './Message';

interface Props {
  icon?: IconName;
  /** What signing in would give. */
  reason?: string;
  children: ReactNode;
}

export default function SignedInOnly({
  icon = 'account',
  reason,
  children,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (useAtomValue(viewerAtom)) return children;

  return (
    <Message
      icon={icon}
      title={t('signIn.signedOut')}
      body={reason ?? t('signIn.reason')}>
      <Button
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Message>
  );
}
