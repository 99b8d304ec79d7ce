import {Pressable, type PressableProps, type Role} from 'react-native';

import {classes} from '@/theme/classes';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  role: Role;
  /** What a screen reader calls it. */
  label: string;
  onPress(): unknown;
}

/** The one pressable: named, large enough for a thumb, and visibly pressed. */
export default function Tappable({
  label,
  className,
  onPress,
  ...props
}: TappableProps) {
  return (
    <Pressable
      aria-label={label}
      className={classes('min-h-11 min-w-11 active:opacity-60', className)}
      onPress={() => void onPress()}
      {...props}
    />
  );
}
