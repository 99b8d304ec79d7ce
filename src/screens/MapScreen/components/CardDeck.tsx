import {type ReactNode, useState} from 'react';
import {Animated, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import type {KnownSpot} from '@/api/knownSpot';
import {floating} from '@/theme/tokens';

const SWIPE_POINTS = 48;

interface Props {
  spots: KnownSpot[];
  selected: KnownSpot;
  onSelect(spot: KnownSpot): void;
  children: ReactNode;
}

/** Holds the selected spot's card. A swipe selects the one before or after. */
export default function CardDeck({spots, selected, onSelect, children}: Props) {
  const {width} = useWindowDimensions();
  const [shift] = useState(() => new Animated.Value(0));
  const index = spots.indexOf(selected);
  const [previous, next] = [spots[index - 1], spots[index + 1]];

  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-12, 12],
    onUpdate: ({translationX}) => shift.setValue(translationX),
    onDeactivate: ({translationX}) => {
      const neighbour = translationX < 0 ? next : previous;
      if (neighbour && Math.abs(translationX) > SWIPE_POINTS) {
        onSelect(neighbour);
        shift.setValue(translationX - Math.sign(translationX) * width);
      }
      Animated.timing(shift, {
        toValue: 0,
        duration: 180,
        useNativeDriver: true,
      }).start();
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={{flexShrink: 1, transform: [{translateX: shift}]}}>
        {/* The space below leaves Google's logo in sight, as its terms ask. */}
        <View className="shrink px-4 pb-8">
          {previous && (
            <View
              className="absolute bottom-8 right-full top-0 -mr-2 w-full rounded-card bg-white"
              style={floating}
            />
          )}
          {children}
          {next && (
            <View
              className="absolute bottom-8 left-full top-0 -ml-2 w-full rounded-card bg-white"
              style={floating}
            />
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
