import {Text, type TextProps} from 'react-native';

import {classes} from '@/theme/classes';

/** Text in the app's font. Inside it, a plain `Text` restyles a phrase. */
export default function AppText({className, ...props}: TextProps) {
  return (
    <Text
      className={classes('min-w-0 font-regular text-15 text-body', className)}
      {...props}
    />
  );
}
