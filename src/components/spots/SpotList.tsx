import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {Position} from '@hitoiki/domain';

import {asOf, type KnownSpot} from '@/api/knownSpot';
import {useNow} from '@/hooks/useNow';
import {distancePhrase} from '@/i18n/phrases';

import LoadedList, {type LoadedListProps} from '../LoadedList';
import SpotRow from './SpotRow';

interface Props extends Omit<LoadedListProps<KnownSpot>, 'renderItem'> {
  /** Where distances are measured from. Without it, none is shown. */
  origin: Position | undefined;
  /** By default, a row opens its spot. */
  onChoose?: (spot: KnownSpot) => void;
}

export default function SpotList({origin, onChoose, ...list}: Props) {
  const navigation = useNavigation();
  const now = useNow();
  const open = useCallback(
    (spot: KnownSpot) => navigation.navigate('SpotDetail', {spotId: spot.id}),
    [navigation],
  );

  return (
    <LoadedList
      renderItem={({item}) => (
        <SpotRow
          spot={asOf(item, now)}
          distance={distancePhrase(origin, item)}
          onPress={onChoose ?? open}
        />
      )}
      {...list}
    />
  );
}
