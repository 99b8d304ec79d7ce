import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, use} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';

interface Props {
  title?: string;
  hasBack?: boolean;
  /** At the far end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The shell of every screen. It keeps clear of safe areas and the keyboard. */
export default function Screen({
  title,
  hasBack,
  actions,
  footer,
  children,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-white"
      style={{
        paddingTop: insets.top,
        paddingBottom: isAboveTabs ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        {(hasBack || title !== undefined) && (
          <View className="min-h-14 flex-row items-center px-2">
            {hasBack ? (
              <IconButton
                icon="back"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            ) : (
              <View className="w-2" />
            )}
            <View className="flex-1 px-1">
              {title !== undefined && (
                <AppText
                  role="heading"
                  className="font-bold text-20 text-strong">
                  {title}
                </AppText>
              )}
            </View>
            {actions}
          </View>
        )}
        <View className="flex-1">{children}</View>
        {footer && (
          <View className="border-t border-line px-5 py-3">{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
