import {useNavigation} from '@react-navigation/native';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {areNamesSimilar, type Position} from '@hitoiki/domain';

import {useNeighboursOf} from '@/api/usePinSurroundings';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import type {SpotFormValues} from '@/components/spotForm/useSpotForm';
import Tappable from '@/components/Tappable';
import {distancePhrase, joinPhrases} from '@/i18n/phrases';

interface Props {
  control: Control<SpotFormValues>;
  pin: Position;
}

export default function DuplicateWarning({control, pin}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = useWatch({control, name: 'name'});
  const similar = useNeighboursOf(pin).filter(spot =>
    areNamesSimilar(spot.name, name),
  );
  if (similar.length === 0) return null;

  return (
    <View role="alert" className="rounded-card bg-notice-tint px-4 pb-1 pt-3">
      <AppText className="text-14 text-notice">
        {t('spotForm.duplicate')}
      </AppText>
      {similar.map(spot => {
        const label = joinPhrases(spot.name, distancePhrase(pin, spot));
        return (
          <Tappable
            key={spot.id}
            role="button"
            label={label}
            className="flex-row items-center"
            onPress={() =>
              navigation.navigate('SpotDetail', {spotId: spot.id})
            }>
            <AppText className="flex-1 font-bold text-14 text-notice">
              {label}
            </AppText>
            <Icon name="forward" size={18} color="notice" />
          </Tappable>
        );
      })}
    </View>
  );
}
