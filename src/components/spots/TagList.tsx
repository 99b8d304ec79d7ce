import {View} from 'react-native';

import AppText from '../AppText';

export default function TagList({labels}: {labels: string[]}) {
  if (labels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {labels.map(label => (
        <View
          key={label}
          className="max-w-full rounded-tag bg-fill px-1.5 py-[3px]">
          <AppText className="text-12">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
