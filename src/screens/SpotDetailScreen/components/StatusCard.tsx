import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import {statusOf, type Tally, type VoteHour} from '@hitoiki/domain';

import AppText from '@/components/AppText';
import StatusIcon from '@/components/spots/StatusIcon';
import {useNow} from '@/hooks/useNow';
import {countsPhrase} from '@/i18n/phrases';
import {classes} from '@/theme/classes';
import {statusLooks} from '@/theme/statusLooks';

import {doubtReason, statusReason} from '../statusReason';
import VoteStrip from './VoteStrip';

interface Props {
  tally: Tally;
  votes: VoteHour[] | undefined;
}

export default function StatusCard({tally, votes}: Props) {
  const {t} = useTranslation();
  const now = useNow();
  const status = statusOf(tally);
  const {groundClass, textClass} = statusLooks[status];

  return (
    <View className={classes('gap-2.5 rounded-card p-4', groundClass)}>
      <View
        accessible
        aria-live="polite"
        className="flex-row items-center gap-3">
        <StatusIcon status={status} size={36} />
        <View className="flex-1">
          <AppText className={classes('font-bold text-16', textClass)}>
            {t(`status.${status}`)}
          </AppText>
          <AppText className="font-medium text-14 text-strong">
            {countsPhrase(t, tally)}
          </AppText>
        </View>
      </View>
      {votes ? (
        <VoteStrip votes={votes} now={now} />
      ) : (
        // As tall as the strip, so that Directions does not move under a thumb.
        <View className="min-h-[66px] justify-center">
          <AppText className="text-center text-12">
            {t('strip.notLoaded')}
          </AppText>
        </View>
      )}
      <AppText className="text-13">
        <Text className="font-bold text-warning">{doubtReason(t, tally)}</Text>
        {statusReason(t, tally, now)}
      </AppText>
    </View>
  );
}
