import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {KnownSpot} from '@/api/knownSpot';
import {useChangeFavourites, useFavourites} from '@/api/useFavourites';
import {noteEventAtom} from '@/atoms/analytics';
import IconButton from '@/components/IconButton';
import {useWriteGate} from '@/hooks/useWriteGate';
import {placeUrl} from '@/maps/mapLinks';
import {useServices} from '@/services/useServices';

export default function HeaderActions({spot}: {spot: KnownSpot}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const gate = useWriteGate();
  const noteEvent = useSetAtom(noteEventAtom);
  const changeFavourites = useChangeFavourites();
  const isFavourite = useFavourites().data?.spots.some(
    ({id}) => id === spot.id,
  );

  function toggleFavourite() {
    changeFavourites(isFavourite ? {removeId: spot.id} : {add: spot});
    if (!isFavourite) noteEvent('favouriteAdded');
  }

  function share() {
    noteEvent('spotShared');
    return links.share(
      [spot.name, spot.address, placeUrl(spot)].filter(Boolean).join('\n'),
    );
  }

  return (
    <>
      <IconButton
        icon="favourite"
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
        isOn={isFavourite}
        onPress={() => gate(toggleFavourite)}
      />
      <IconButton icon="share" label={t('spot.share')} onPress={share} />
    </>
  );
}
