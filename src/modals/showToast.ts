import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-root-toast';

import {colors, fonts, radii, typeScale} from '@/theme/tokens';

/** Below any header, and out of the keyboard's way. */
const FROM_TOP = 120;

let shown: unknown;

export function showToast(message: string): void {
  if (shown) Toast.hide(shown);
  shown = Toast.show(message, {
    duration: Toast.durations.LONG,
    position: FROM_TOP,
    opacity: 1,
    shadow: false,
    backgroundColor: colors.strong,
    containerStyle: {
      borderRadius: radii.control,
      paddingHorizontal: 16,
      paddingVertical: 12,
    },
    textStyle: {
      fontFamily: fonts.medium,
      fontSize: 15,
      lineHeight: typeScale[15],
    },
  });
  AccessibilityInfo.announceForAccessibility(message);
}
