import {classes} from '@/theme/classes';

import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

interface Props {
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress(): unknown;
}

export default function LinkRow({label, value, isDestructive, onPress}: Props) {
  return (
    <Tappable
      role="button"
      label={value ? `${label}, ${value}` : label}
      className="min-h-14 flex-row items-center gap-2 border-b border-line px-5 py-3"
      onPress={onPress}>
      <AppText
        className={classes(
          'shrink grow font-medium',
          isDestructive ? 'text-warning' : 'text-strong',
        )}>
        {label}
      </AppText>
      {value ? (
        <AppText className="max-w-[50%] text-right text-muted">{value}</AppText>
      ) : null}
      <Icon name="forward" size={18} color="muted" />
    </Tappable>
  );
}
