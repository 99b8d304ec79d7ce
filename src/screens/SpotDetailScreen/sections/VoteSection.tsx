import {useNavigation, useRoute} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SECOND_MS, VOTE_VALUES, type VoteChoice} from '@hitoiki/domain';

import type {OpenedSpot} from '@/api/openedSpot';
import {useVote} from '@/api/useVote';
import {isOfflineAtom} from '@/atoms/connection';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Tappable from '@/components/Tappable';
import {useFromClock, useNow} from '@/hooks/useNow';
import {useWriteGate} from '@/hooks/useWriteGate';
import type {RouteProps} from '@/navigation/routes';

import {ownVoteStanding} from '../ownVoteStanding';

const CHOSEN_LOOK = {usable: 'success', notUsable: 'danger'} as const;

/** Casts the answer that "Was it usable?" sent along with the route. */
function useVoteOnArrival(cast: (choice: VoteChoice) => void) {
  const navigation = useNavigation<RouteProps<'SpotDetail'>['navigation']>();
  const {vote} = useRoute<RouteProps<'SpotDetail'>['route']>().params;
  const onArrival = useEffectEvent(cast);

  useEffect(() => {
    if (!vote) return;
    navigation.setParams({vote: undefined});
    onArrival(vote);
  }, [navigation, vote]);
}

export default function VoteSection({opened}: {opened: OpenedSpot}) {
  const {t} = useTranslation();
  const gate = useWriteGate();
  const isOffline = useAtomValue(isOfflineAtom);
  const {vote, isSending, waitEndsAt} = useVote(opened);
  const own = ownVoteStanding(opened.myVote, useNow());
  const seconds = useFromClock(
    now => Math.max(0, Math.ceil((waitEndsAt - now) / SECOND_MS)),
    SECOND_MS / 5,
  );
  const isWaiting = isSending || seconds > 0;

  const cast = (choice: VoteChoice) => gate(() => vote(choice));
  useVoteOnArrival(cast);

  function lead() {
    if (isOffline) return t('failure.offline');
    if (seconds > 0) return t('vote.wait', {seconds});
    if (isSending) return t('vote.sending');
    return own ? t('vote.countsFor', {count: own.daysLeft}) : t('vote.invite');
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText className="max-w-full text-13">{lead()}</AppText>
        {own?.canRenew && !isWaiting && (
          <Tappable
            role="button"
            label={t(`vote.still.${own.value}`)}
            className="-my-3 justify-center"
            onPress={() => cast(own.value)}>
            <AppText className="font-bold text-13 text-brand">
              {t(`vote.still.${own.value}`)}
            </AppText>
          </Tappable>
        )}
      </View>
      <View role="radiogroup" aria-label={t('vote.yours')}>
        <ButtonRow>
          {VOTE_VALUES.map(value => {
            const isChosen = own?.value === value;
            return (
              <Button
                key={value}
                role="radio"
                aria-checked={isChosen}
                accessibilityHint={
                  isChosen ? t('vote.withdrawHint') : undefined
                }
                look={
                  isChosen
                    ? CHOSEN_LOOK[value]
                    : isWaiting
                      ? 'resting'
                      : 'outline'
                }
                icon={isChosen ? 'check' : value}
                label={t(`vote.${value}`)}
                countdown={seconds}
                disabled={isWaiting}
                onPress={() => cast(isChosen ? 'none' : value)}
              />
            );
          })}
        </ButtonRow>
      </View>
    </View>
  );
}
