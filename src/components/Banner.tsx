import {Text, View} from 'react-native';

import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

const STRIP = 'flex-row items-center gap-2 bg-notice-tint px-5 py-1.5';

interface Props {
  icon: IconName;
  text: string;
  /** Makes the whole banner a button. */
  action?: {label: string; onPress(): unknown};
}

export default function Banner({icon, text, action}: Props) {
  const contents = (
    <>
      <Icon name={icon} size={16} color="notice" />
      <AppText
        aria-live="polite"
        className="flex-1 font-medium text-13 text-notice">
        {action ? `${text} · ` : text}
        <Text className="font-bold underline">{action?.label}</Text>
      </AppText>
    </>
  );

  if (!action) return <View className={STRIP}>{contents}</View>;
  return (
    <Tappable
      role="button"
      label={`${text}, ${action.label}`}
      className={STRIP}
      onPress={action.onPress}>
      {contents}
    </Tappable>
  );
}
