import {ActivityIndicator} from 'react-native';

import {classes} from '@/theme/classes';
import {type Color, colors} from '@/theme/tokens';

import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Tappable, {type TappableProps} from './Tappable';

const LOOKS = {
  primary: {box: 'bg-brand', ink: 'white'},
  success: {box: 'bg-verified', ink: 'white'},
  danger: {box: 'bg-warning', ink: 'white'},
  outline: {box: 'border border-control bg-white', ink: 'strong'},
  resting: {box: 'bg-fill', ink: 'muted'},
  quiet: {box: '', ink: 'brand'},
} satisfies Record<string, {box: string; ink: Color}>;

interface Props extends Omit<TappableProps, 'role'> {
  role?: 'button' | 'radio';
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  /** Seconds until it takes taps again. */
  countdown?: number;
}

export default function Button({
  look = 'primary',
  icon,
  isBusy = false,
  countdown,
  disabled,
  className,
  ...props
}: Props) {
  const {box, ink} = LOOKS[look];
  return (
    <Tappable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      className={classes(
        'min-h-12 flex-row items-center justify-center gap-1.5 rounded-control px-3 py-2',
        box,
        className,
      )}
      {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <AppText
        className="shrink text-center font-bold"
        style={{color: colors[ink]}}>
        {countdown ? `${props.label} (${countdown})` : props.label}
      </AppText>
    </Tappable>
  );
}
