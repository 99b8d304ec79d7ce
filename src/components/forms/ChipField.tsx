import {View} from 'react-native';

import Chip from '../Chip';
import Field from './Field';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  labelOf(option: Option): string;
  /** A list lets several be on at once. */
  value: Option | Option[];
  onPress(option: NoInfer<Option>): void;
}

export default function ChipField<Option extends string>({
  label,
  options,
  labelOf,
  value,
  onPress,
}: Props<Option>) {
  const allowsMany = Array.isArray(value);
  return (
    <Field label={label}>
      <View
        role={allowsMany ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-x-1.5">
        {options.map(option => (
          <Chip
            key={option}
            role={allowsMany ? 'checkbox' : 'radio'}
            label={labelOf(option)}
            isOn={allowsMany ? value.includes(option) : value === option}
            onPress={() => onPress(option)}
          />
        ))}
      </View>
    </Field>
  );
}
