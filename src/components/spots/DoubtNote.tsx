import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Tally} from '@hitoiki/domain';

import {doubtPhrase} from '@/i18n/phrases';

import AppText from '../AppText';
import Icon from '../Icon';

/** Shown when the latest votes say not usable, whatever the status. */
export default function DoubtNote({tally}: {tally: Tally}) {
  const {t} = useTranslation();
  const doubt = doubtPhrase(t, tally);
  if (!doubt) return null;
  return (
    <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-badge bg-warning-tint px-2 py-1">
      <Icon name="notUsable" size={14} color="warning" />
      <AppText className="shrink font-bold text-13 text-warning">
        {doubt}
      </AppText>
    </View>
  );
}
