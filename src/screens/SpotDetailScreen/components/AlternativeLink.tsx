import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ALTERNATIVE_RADIUS_M,
  formatDistance,
  isRecommended,
  metresBetween,
  nearestFirst,
} from '@hitoiki/domain';

import {cachedAreas, survivingSpots} from '@/api/areas';
import {asOf, type KnownSpot} from '@/api/knownSpot';
import type {SpotExtras} from '@/api/openedSpot';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import StatusIcon from '@/components/spots/StatusIcon';
import Tappable from '@/components/Tappable';
import {useNow} from '@/hooks/useNow';

interface Props {
  spot: KnownSpot;
  extras: SpotExtras | undefined;
}

/** The server's choice, or without one, the best that the device knows of. */
export default function AlternativeLink({spot, extras}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const now = useNow();

  const isSuitable = (other: KnownSpot) =>
    metresBetween(spot, other) <= ALTERNATIVE_RADIUS_M &&
    isRecommended(asOf(other, now));
  const alternative = extras
    ? extras.alternative
    : nearestFirst(
        survivingSpots(cachedAreas(queryClient)).filter(isSuitable),
        spot,
      )[0];
  if (!alternative) return null;

  const lead = t('spot.tryInstead', {
    distance: formatDistance(metresBetween(spot, alternative)),
  });
  return (
    <Tappable
      role="button"
      label={`${lead}, ${alternative.name}`}
      className="flex-row items-center gap-3 rounded-card border border-line px-4 py-2.5"
      onPress={() =>
        navigation.navigate('SpotDetail', {spotId: alternative.id})
      }>
      <StatusIcon status="verified" size={26} />
      <View className="flex-1">
        <AppText className="text-12 text-muted">{lead}</AppText>
        <AppText className="font-bold text-strong">{alternative.name}</AppText>
      </View>
      <Icon name="forward" size={20} color="muted" />
    </Tappable>
  );
}
