import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Icon, {type IconName} from '@/components/Icon';

interface Props {
  icon: IconName;
  topic: 'age' | 'manners' | 'change';
}

export default function NoticePoint({icon, topic}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-card bg-brand-tint">
        <Icon name={icon} size={20} color="brand" />
      </View>
      <View className="flex-1">
        <AppText className="font-bold text-strong">
          {t(`firstLaunch.${topic}Title`)}
        </AppText>
        <AppText className="text-14">{t(`firstLaunch.${topic}`)}</AppText>
      </View>
    </View>
  );
}
