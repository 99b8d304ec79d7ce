import {View} from 'react-native';

import {classes} from '@/theme/classes';

import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  isOn: boolean;
  onPress(): void;
}

export default function Chip({isOn, ...props}: Props) {
  return (
    <Tappable
      aria-checked={isOn}
      className="max-w-full justify-center py-1"
      {...props}>
      <View
        className={classes(
          'flex-row items-center gap-1 rounded-full border px-3 py-[7px]',
          isOn ? 'border-strong bg-strong' : 'border-line bg-white',
        )}>
        {isOn && <Icon name="check" size={16} color="white" />}
        <AppText
          className={classes(
            'shrink font-medium text-14',
            isOn ? 'text-white' : 'text-strong',
          )}>
          {props.label}
        </AppText>
      </View>
    </Tappable>
  );
}
