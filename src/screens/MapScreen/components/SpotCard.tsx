import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, Text, View} from 'react-native';

import {type Position, statusOf} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import IconButton from '@/components/IconButton';
import DirectionsButton from '@/components/spots/DirectionsButton';
import DoubtNote from '@/components/spots/DoubtNote';
import StatusBadge from '@/components/spots/StatusBadge';
import {useNow} from '@/hooks/useNow';
import {
  countsPhrase,
  dayPhrase,
  distancePhrase,
  joinPhrases,
} from '@/i18n/phrases';
import {classes} from '@/theme/classes';
import {floating} from '@/theme/tokens';

import type {NearestPick} from '../nearestPick';

interface Props {
  spot: KnownSpot;
  origin: Position | undefined;
  mark: NearestPick['mark'] | undefined;
  isCramped: boolean;
}

export default function SpotCard({spot, origin, mark, isCramped}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const status = statusOf(spot);
  const distance = distancePhrase(origin, spot);
  const details = {
    label: t('map.details'),
    onPress: () => navigation.navigate('SpotDetail', {spotId: spot.id}),
  };
  const evidence = joinPhrases(
    countsPhrase(t, spot),
    spot.lastUsableAt &&
      t('status.lastUsableBrief', {when: dayPhrase(t, spot.lastUsableAt, now)}),
  );

  return (
    <View
      role="group"
      aria-label={t('map.selectedSpot')}
      className={classes(
        'shrink rounded-card border-2 bg-white',
        status === 'warning' ? 'border-warning' : 'border-white',
      )}
      style={floating}>
      <ScrollView
        alwaysBounceVertical={false}
        // With little room, any doubt and the name come before the badge.
        contentContainerClassName={classes(
          'gap-2 px-3 pt-3',
          isCramped && 'flex-col-reverse',
        )}
        tabIndex={0}>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <StatusBadge status={status} />
          {mark && (
            <AppText className="font-bold text-12 text-brand">
              {t(`map.${mark}`)}
            </AppText>
          )}
        </View>
        <View className="gap-0.5">
          <AppText numberOfLines={2} className="font-bold text-16 text-strong">
            {spot.name}
          </AppText>
          <AppText className="text-13 text-muted">
            <Text className="font-bold text-strong">{distance}</Text>
            {distance ? ` · ${evidence}` : evidence}
          </AppText>
        </View>
        <DoubtNote tally={spot} />
      </ScrollView>
      <View className="px-3 pb-3 pt-2">
        {isCramped ? (
          <View className="flex-row gap-1">
            <View className="flex-1">
              <DirectionsButton spot={spot} />
            </View>
            <IconButton icon="info" {...details} />
          </View>
        ) : (
          <ButtonRow>
            <Button look="outline" {...details} />
            <DirectionsButton spot={spot} />
          </ButtonRow>
        )}
      </View>
    </View>
  );
}
