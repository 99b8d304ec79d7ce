import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import FreshnessBanner from '@/components/FreshnessBanner';
import Screen from '@/components/Screen';
import type {RouteProps} from '@/navigation/routes';

import CodeSection from './sections/CodeSection';
import EmailSection from './sections/EmailSection';

export default function SignInScreen({navigation}: RouteProps<'SignIn'>) {
  const {t} = useTranslation();
  const [{email, hasCode}, setProgress] = useState({email: '', hasCode: false});

  return (
    <Screen hasBack title={t('signIn.title')}>
      <FreshnessBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-5 pb-6 pt-2">
        {hasCode ? (
          <CodeSection
            email={email}
            onChangeEmail={() => setProgress({email, hasCode: false})}
            onSignedIn={user =>
              user.hasChosenName
                ? navigation.goBack()
                : navigation.replace('DisplayName')
            }
          />
        ) : (
          <EmailSection
            email={email}
            onCodeSent={sentTo => setProgress({email: sentTo, hasCode: true})}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
