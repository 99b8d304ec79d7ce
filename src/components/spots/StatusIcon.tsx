import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {Status} from '@hitoiki/domain';

import {GLYPH_STROKE, SHAPE_BOX, statusLooks} from '@/theme/statusLooks';
import {colors} from '@/theme/tokens';

export default function StatusIcon({
  status,
  size,
}: {
  status: Status;
  size: number;
}) {
  const {t} = useTranslation();
  const {outline, glyph, color} = statusLooks[status];
  return (
    <View role="img" aria-label={t(`status.${status}`)}>
      <Svg width={size} height={size} viewBox={`0 0 ${SHAPE_BOX} ${SHAPE_BOX}`}>
        <Path d={outline} fill={color} />
        <Path
          d={glyph}
          fill="none"
          stroke={colors.white}
          strokeWidth={GLYPH_STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
