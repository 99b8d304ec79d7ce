import {classes} from '@/theme/classes';
import {floating} from '@/theme/tokens';

import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** Drawn filled, in the brand colour. */
  isOn?: boolean;
  isFloating?: boolean;
}

export default function IconButton({icon, isOn, isFloating, ...props}: Props) {
  return (
    <Tappable
      role="button"
      className={classes(
        'items-center justify-center',
        isFloating && 'h-12 w-12 rounded-full bg-white',
      )}
      style={isFloating && floating}
      {...props}>
      <Icon
        name={icon}
        size={22}
        color={isOn ? 'brand' : 'strong'}
        isFilled={isOn}
      />
    </Tappable>
  );
}
