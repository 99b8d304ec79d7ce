import {View} from 'react-native';

import {classes} from '@/theme/classes';

import AppText from './AppText';
import Tappable from './Tappable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export default function RadioList<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Tappable
          key={option}
          role="radio"
          label={labelOf(option)}
          aria-checked={option === value}
          className="flex-row items-center gap-3 py-3"
          onPress={() => onChange(option)}>
          <View
            className={classes(
              'h-5 w-5 rounded-full',
              option === value
                ? 'border-[6px] border-brand'
                : 'border border-control',
            )}
          />
          <AppText className="flex-1 text-16 text-strong">
            {labelOf(option)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}
