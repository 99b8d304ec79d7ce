import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {LOGO_BOX, LOGO_PATH} from '@/theme/logoShape';
import {colors} from '@/theme/tokens';

export default function Logo() {
  return (
    <View aria-hidden>
      <Svg width={60} height={60} viewBox={`0 0 ${LOGO_BOX} ${LOGO_BOX}`}>
        <Rect width={LOGO_BOX} height={LOGO_BOX} rx={15} fill={colors.brand} />
        <Path d={LOGO_PATH} fill={colors.white} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
