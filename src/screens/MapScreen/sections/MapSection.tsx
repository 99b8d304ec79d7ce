import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/IconButton';

import CardDeck from '../components/CardDeck';
import MapNotice from '../components/MapNotice';
import SpotCard from '../components/SpotCard';
import SpotMap from '../components/SpotMap';
import type {Finder} from '../hooks/useFinder';
import {useMapActions} from '../hooks/useMapActions';

interface Props {
  finder: Finder;
  isCovered: boolean;
}

export default function MapSection({finder, isCovered}: Props) {
  const {view, spots, selected, pick, location} = finder;
  const {addSpot, locate} = useMapActions(finder);

  const revealSelected = useEffectEvent(() => {
    if (selected && !view.hasPersonMoved) view.reveal(selected);
  });
  useEffect(() => revealSelected(), [selected?.id]);

  return (
    <View
      className="flex-1 overflow-hidden bg-fill"
      aria-hidden={isCovered}
      onLayout={view.onLayout}>
      <SpotMap finder={finder} />
      {!isCovered && (
        <View
          pointerEvents="box-none"
          className="absolute inset-0 justify-end pt-2">
          <View
            pointerEvents="box-none"
            className="absolute left-5 right-5 top-4 items-center">
            <MapNotice finder={finder} />
          </View>
          <View className="mb-4 mr-5 gap-2 self-end">
            <IconButton isFloating icon="addSpot" {...addSpot} />
            <IconButton isFloating icon="locate" {...locate} />
          </View>
          {spots && selected && !view.isTooFarOut && (
            <CardDeck
              spots={spots}
              selected={selected}
              onSelect={finder.select}>
              <SpotCard
                spot={selected}
                origin={location.fix}
                mark={pick?.spotId === selected.id ? pick.mark : undefined}
              />
            </CardDeck>
          )}
        </View>
      )}
    </View>
  );
}
