import {useTranslation} from 'react-i18next';

import {isDoubtful} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import {useDirections} from '@/hooks/useDirections';

import Button from '../Button';

export default function DirectionsButton({spot}: {spot: KnownSpot}) {
  const {t} = useTranslation();
  const openDirections = useDirections(spot);
  return (
    <Button
      look={isDoubtful(spot) ? 'outline' : 'primary'}
      icon="directions"
      label={t('spot.directions')}
      onPress={openDirections}
    />
  );
}
