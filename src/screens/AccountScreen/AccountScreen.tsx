import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useDeleteAccount, useSignOut} from '@/api/useAccount';
import {userAtom} from '@/atoms/account';
import AppText from '@/components/AppText';
import Divider from '@/components/Divider';
import FreshnessBanner from '@/components/FreshnessBanner';
import LinkRow from '@/components/LinkRow';
import Screen from '@/components/Screen';
import SignedInOnly from '@/components/SignedInOnly';
import {useWriteGate} from '@/hooks/useWriteGate';
import ConfirmBottomSheet from '@/modals/ConfirmBottomSheet';
import {showToast} from '@/modals/showToast';

export default function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useAtomValue(userAtom);
  const gate = useWriteGate();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t('tab.Account')}>
      <FreshnessBanner />
      <SignedInOnly>
        <ScrollView>
          <View className="px-5 pb-5 pt-2">
            <AppText className="font-bold text-18 text-strong">
              {user?.displayName}
            </AppText>
            <AppText className="text-14 text-muted">{user?.email}</AppText>
          </View>
          <Divider />
          <LinkRow
            label={t('account.changeName')}
            onPress={() => navigation.navigate('DisplayName')}
          />
          <LinkRow
            label={t('account.myPosts')}
            onPress={() => navigation.navigate('MyPosts')}
          />
          {user?.isModerator && (
            <LinkRow
              label={t('moderation.title')}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
          <Divider />
          <LinkRow label={t('account.signOut')} onPress={signOut} />
          <LinkRow
            isDestructive
            label={t(
              deletion.isPending ? 'account.deleting' : 'account.delete',
            )}
            onPress={() => gate(() => setIsConfirming(true))}
          />
        </ScrollView>
      </SignedInOnly>
      {isConfirming && (
        <ConfirmBottomSheet
          title={t('account.deleteTitle')}
          body={t('account.deleteBody')}
          confirmLabel={t('account.deleteForGood')}
          onConfirm={() =>
            deletion.mutate(undefined, {
              onSuccess: () => showToast(t('account.deleted')),
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
