import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export default function SkeletonRows({count = 6}: {count?: number}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="shrink overflow-hidden">
      {Array.from({length: count}, (_, row) => (
        <View
          key={row}
          className="flex-row gap-3 border-b border-line px-5 py-4">
          <View className="h-6 w-6 rounded-full bg-line" />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-3/5 rounded-tag bg-line" />
            <View className="h-3 w-4/5 rounded-tag bg-fill" />
            <View className="h-5 w-2/5 rounded-tag bg-fill" />
          </View>
        </View>
      ))}
    </View>
  );
}
