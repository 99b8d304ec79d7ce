import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {VOTE_WINDOW_DAYS, type VoteHour} from '@hitoiki/domain';

import AppText from '@/components/AppText';
import {daysAgoPhrase} from '@/i18n/phrases';

import {votesByDay} from '../votesByDay';

const TALLEST_BAR = 20;
const SHORTEST_BAR = 5;

/** The window touches 61 calendar days, from 60 days ago to today. */
const COLUMNS = Array.from(
  {length: VOTE_WINDOW_DAYS + 1},
  (_, i) => VOTE_WINDOW_DAYS - i,
);

export default function VoteStrip({
  votes,
  now,
}: {
  votes: VoteHour[];
  now: number;
}) {
  const {t} = useTranslation();
  const days = votesByDay(votes, now);
  const most = Math.max(2, ...days.flatMap(day => [day.usable, day.notUsable]));
  const bar = (count = 0) => ({
    height: count && Math.max(SHORTEST_BAR, (TALLEST_BAR * count) / most),
  });
  const spoken = days.map(({daysAgo, ...counts}) =>
    t('strip.day', {when: daysAgoPhrase(t, daysAgo), ...counts}),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={
        spoken.length > 0
          ? [t('strip.title'), ...spoken].join(' ')
          : t('reason.noVotes')
      }
      className="gap-1">
      <View className="flex-row gap-[1px]">
        {COLUMNS.map(daysAgo => {
          const day = days.find(it => it.daysAgo === daysAgo);
          return (
            <View
              key={daysAgo}
              className="my-[22px] h-0.5 flex-1 bg-control/40">
              {day && (
                <>
                  <View
                    className="absolute bottom-1 w-full rounded-full bg-verified"
                    style={bar(day.usable)}
                  />
                  <View
                    className="absolute top-1 w-full rounded-full bg-warning"
                    style={bar(day.notUsable)}
                  />
                </>
              )}
            </View>
          );
        })}
      </View>
      <View className="flex-row justify-between gap-2">
        <AppText className="shrink text-12">
          {daysAgoPhrase(t, VOTE_WINDOW_DAYS)}
        </AppText>
        <View className="max-w-[55%] flex-row flex-wrap justify-center gap-x-2">
          <AppText className="text-12">{t('strip.usable')}</AppText>
          <AppText className="text-12">{t('strip.notUsable')}</AppText>
        </View>
        <AppText className="shrink text-right text-12">
          {t('strip.today')}
        </AppText>
      </View>
    </View>
  );
}
