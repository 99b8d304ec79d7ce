import {Text} from 'react-native';

import {type Color, colors} from '@/theme/tokens';

/** The word under a bar's icon. As in the system's bars, it keeps its size. */
export default function IconCaption({
  text,
  color,
}: {
  text: string;
  color: Color;
}) {
  return (
    <Text
      allowFontScaling={false}
      className="font-bold text-[12px] leading-[16px]"
      style={{color: colors[color]}}>
      {text}
    </Text>
  );
}
