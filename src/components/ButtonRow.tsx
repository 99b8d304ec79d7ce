import {Children, type ReactNode} from 'react';
import {View} from 'react-native';

/** Buttons side by side, which stack when their words no longer fit. */
export default function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        button =>
          button && (
            <View className="min-w-[45%] max-w-full grow">{button}</View>
          ),
      )}
    </View>
  );
}
