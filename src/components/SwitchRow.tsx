import {View} from 'react-native';

import {classes} from '@/theme/classes';

import AppText from './AppText';
import Tappable from './Tappable';

interface Props {
  label: string;
  hint: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  className?: string;
}

export default function SwitchRow({
  label,
  hint,
  isOn,
  onChange,
  className,
}: Props) {
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      className={classes('flex-row items-center gap-3 py-3', className)}
      onPress={() => onChange(!isOn)}>
      <View className="flex-1">
        <AppText className="font-medium text-strong">{label}</AppText>
        <AppText className="text-12 text-muted">{hint}</AppText>
      </View>
      <View
        className={classes(
          'w-12 rounded-full p-0.5',
          isOn ? 'items-end bg-brand' : 'items-start bg-control',
        )}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tappable>
  );
}
