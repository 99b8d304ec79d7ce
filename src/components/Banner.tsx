import {View} from 'react-native';

import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

interface Props {
  icon: IconName;
  text: string;
  action?: {label: string; onPress(): unknown};
}

export default function Banner({icon, text, action}: Props) {
  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-2 bg-notice-tint px-5">
      <Icon name={icon} size={16} color="notice" />
      <AppText className="flex-1 py-2 font-medium text-13 text-notice">
        {text}
      </AppText>
      {action && (
        <Tappable
          role="button"
          className="max-w-[40%] justify-center"
          {...action}>
          <AppText className="text-right font-bold text-13 text-notice underline">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}
