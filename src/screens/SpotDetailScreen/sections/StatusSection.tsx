import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import {isDoubtful} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import type {SpotExtras} from '@/api/openedSpot';
import AppText from '@/components/AppText';
import {useLocation} from '@/hooks/useLocation';
import {distancePhrase} from '@/i18n/phrases';

import AlternativeLink from '../components/AlternativeLink';
import StatusCard from '../components/StatusCard';

interface Props {
  spot: KnownSpot;
  extras: SpotExtras | undefined;
}

export default function StatusSection({spot, extras}: Props) {
  const {t} = useTranslation();
  const distance = distancePhrase(useLocation().fix, spot);

  return (
    <View className="gap-2.5 px-5 pt-1.5">
      <View className="mb-1">
        <AppText role="heading" className="font-bold text-20 text-strong">
          {spot.name}
        </AppText>
        <AppText className="text-13 text-muted">
          {t(`type.${spot.type}`)}
          {distance && ' · '}
          <Text className="font-bold text-strong">{distance}</Text>
        </AppText>
      </View>
      <StatusCard tally={spot} votes={extras?.votes} />
      {isDoubtful(spot) && <AlternativeLink spot={spot} extras={extras} />}
    </View>
  );
}
