import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import AppText from './AppText';
import Icon, {type IconName} from './Icon';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a space that has nothing else to show, and says why. */
export default function Message({icon, title, body, children}: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6">
      <View className="mb-2 rounded-full bg-fill p-4">
        <Icon name={icon} size={28} color="muted" />
      </View>
      <AppText
        role="heading"
        className="text-center font-bold text-18 text-strong">
        {title}
      </AppText>
      {body ? (
        <AppText className="text-center text-muted">{body}</AppText>
      ) : null}
      <View className="mt-3 min-w-[200px] max-w-full gap-2">{children}</View>
    </ScrollView>
  );
}
