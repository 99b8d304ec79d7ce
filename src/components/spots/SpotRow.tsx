import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import {statusOf} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import {briefCountsPhrase, countsPhrase, doubtPhrase} from '@/i18n/phrases';
import {classes} from '@/theme/classes';
import {statusLooks} from '@/theme/statusLooks';

import AppText from '../AppText';
import Tappable from '../Tappable';
import DoubtNote from './DoubtNote';
import StatusIcon from './StatusIcon';
import TagList from './TagList';

interface Props {
  spot: KnownSpot;
  distance?: string;
  onPress(spot: KnownSpot): void;
}

function SpotRow({spot, distance, onPress}: Props) {
  const {t} = useTranslation();
  const status = statusOf(spot);
  const statusLabel = t(`status.${status}`);
  const labels = [
    t(`typeShort.${spot.type}`),
    ...(spot.condition === 'unknown'
      ? []
      : [t(`conditionShort.${spot.condition}`)]),
    ...spot.tags.map(tag => t(`tagShort.${tag}`)),
  ];
  const spoken = [
    spot.name,
    statusLabel,
    doubtPhrase(t, spot),
    distance,
    countsPhrase(t, spot),
    ...labels,
  ];

  return (
    <Tappable
      role="button"
      label={spoken.filter(Boolean).join(', ')}
      className="flex-row gap-3 border-b border-line px-5 py-4"
      onPress={() => onPress(spot)}>
      <StatusIcon status={status} size={26} />
      <View className="flex-1 gap-1.5">
        <View>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <AppText className="max-w-full font-bold text-16 text-strong">
              {spot.name}
            </AppText>
            {distance ? (
              <AppText className="font-bold text-14 text-strong">
                {distance}
              </AppText>
            ) : null}
          </View>
          <AppText className="text-13 text-muted">
            <Text
              className={classes('font-bold', statusLooks[status].textClass)}>
              {statusLabel}
            </Text>
            {` · ${briefCountsPhrase(t, spot)}`}
          </AppText>
        </View>
        <DoubtNote tally={spot} />
        <TagList labels={labels} />
      </View>
    </Tappable>
  );
}

export default memo(SpotRow);
