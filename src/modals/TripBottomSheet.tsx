import {useNavigation} from '@react-navigation/native';
import {atom, useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {VOTE_VALUES} from '@hitoiki/domain';

import {isOfflineAtom} from '@/atoms/connection';
import {type Trip, tripAtom} from '@/atoms/trip';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import {useIsAppInFront} from '@/hooks/useIsAppInFront';
import {servicesAtom} from '@/services/useServices';

import Sheet from './Sheet';
import {tripStage} from './tripStage';

const askedTripAtom = atom<Trip | null>(null);

const reviewTripAtom = atom(null, (get, set) => {
  const trip = get(tripAtom);
  if (!trip) return;
  const stage = tripStage(get(servicesAtom).clock.now() - trip.startedAt);
  if (stage !== 'onTheWay') set(tripAtom, null);
  if (stage === 'ask') set(askedTripAtom, trip);
});

/** Asks once, when someone comes back from following directions. */
export default function TripBottomSheet() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [trip, setTrip] = useAtom(askedTripAtom);
  const reviewTrip = useSetAtom(reviewTripAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const isInFront = useIsAppInFront();

  useEffect(() => {
    if (isInFront) reviewTrip();
  }, [isInFront, reviewTrip]);

  // An answer could not be sent offline, so the question waits.
  if (!trip || isOffline) return null;
  const close = () => setTrip(null);

  return (
    <Sheet title={t('vote.tripQuestion')} body={trip.spotName} onClose={close}>
      <ButtonRow>
        {VOTE_VALUES.map(vote => (
          <Button
            key={vote}
            look="outline"
            icon={vote}
            label={t(`vote.${vote}`)}
            onPress={() => {
              close();
              navigation.navigate('SpotDetail', {spotId: trip.spotId, vote});
            }}
          />
        ))}
      </ButtonRow>
      <Button look="quiet" label={t('vote.tripSkip')} onPress={close} />
    </Sheet>
  );
}
