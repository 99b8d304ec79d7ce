import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/IconButton';
import {classes} from '@/theme/classes';

import CardDeck from '../components/CardDeck';
import MapNotice from '../components/MapNotice';
import SpotCard from '../components/SpotCard';
import SpotMap from '../components/SpotMap';
import type {Finder} from '../hooks/useFinder';
import {useMapActions} from '../hooks/useMapActions';

/** Below this, as on a small phone with large text, the controls draw in. */
const ROOMY_MAP_HEIGHT = 480;

interface Props {
  finder: Finder;
  isCovered: boolean;
}

export default function MapSection({finder, isCovered}: Props) {
  const {view, spots, selected, pick, location} = finder;
  const {addSpot, locate} = useMapActions(finder);

  const isCramped = (view.size?.height ?? Infinity) < ROOMY_MAP_HEIGHT;
  const isLaidOut = view.size !== undefined;

  const revealSelected = useEffectEvent(() => {
    if (selected && !view.hasPersonMoved) view.reveal(selected);
  });
  useEffect(() => revealSelected(), [isLaidOut, selected?.id]);

  return (
    <View
      className="flex-1 overflow-hidden bg-fill"
      aria-hidden={isCovered}
      onLayout={view.onLayout}>
      <SpotMap finder={finder} />
      {!isCovered && (
        <View pointerEvents="box-none" className="absolute inset-0 pt-2">
          <View
            pointerEvents="box-none"
            className={classes(
              'grow justify-between gap-2 px-5 pb-3',
              isCramped && 'flex-row items-start',
            )}>
            <View
              pointerEvents="box-none"
              className={classes(
                'items-center',
                isCramped ? 'flex-1' : 'pt-2',
              )}>
              <MapNotice finder={finder} />
            </View>
            <View
              className={classes('gap-2', isCramped ? 'flex-row' : 'self-end')}>
              <IconButton isFloating icon="addSpot" {...addSpot} />
              <IconButton isFloating icon="locate" {...locate} />
            </View>
          </View>
          {spots && selected && !view.isTooFarOut && (
            <CardDeck
              spots={spots}
              selected={selected}
              onSelect={finder.select}>
              <SpotCard
                spot={selected}
                origin={location.fix}
                isCramped={isCramped}
                mark={pick?.spotId === selected.id ? pick.mark : undefined}
              />
            </CardDeck>
          )}
        </View>
      )}
    </View>
  );
}
