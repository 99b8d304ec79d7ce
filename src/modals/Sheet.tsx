import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import Tappable from '@/components/Tappable';

interface Props {
  title: string;
  body?: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export default function Sheet({title, body, onClose, children}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <View className="flex-1 bg-scrim">
        <Tappable
          role="button"
          label={t('common.close')}
          className="min-h-24 flex-1"
          onPress={onClose}
        />
        <View
          className="shrink rounded-t-sheet bg-white"
          style={{paddingBottom: insets.bottom}}>
          <ScrollView contentContainerClassName="gap-2 p-5 pt-6">
            <AppText role="heading" className="font-bold text-20 text-strong">
              {title}
            </AppText>
            {body ? <AppText>{body}</AppText> : null}
            <View className="mt-3 gap-2">{children}</View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
