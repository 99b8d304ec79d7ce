import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '@/maps/viewport';

/** A view's last real size. A covered screen can be laid out at zero. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();
  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }
  return [size, onLayout] as const;
}
