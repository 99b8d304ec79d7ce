import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {QueuedSuggestion} from '@hitoiki/domain';

import AppText from '@/components/AppText';

import {describeChanges} from '../describeChanges';
import QueueCard from './QueueCard';
import SenderNote from './SenderNote';

export default function SuggestionItem({item}: {item: QueuedSuggestion}) {
  const {t} = useTranslation();
  const {id, spot} = item;
  const changes = describeChanges(t, spot, item.changes);

  return (
    <QueueCard
      spot={spot}
      acts={[
        {on: 'suggestions', id, act: 'apply'},
        {on: 'suggestions', id, act: 'reject'},
        {on: 'spots', id: spot.id, act: 'hide'},
      ]}>
      <View className="gap-2 rounded-control bg-fill p-3">
        {changes.length === 0 && (
          <AppText className="text-14">{t('moderation.noDifference')}</AppText>
        )}
        {changes.map(change => (
          <View
            key={change.field}
            accessible
            role="group"
            aria-label={t('moderation.change', change)}>
            <AppText className="font-bold text-12">{change.field}</AppText>
            <AppText className="text-14 text-muted line-through">
              {change.before}
            </AppText>
            <AppText className="font-medium text-14 text-strong">
              {change.after}
            </AppText>
          </View>
        ))}
      </View>
      <SenderNote item={item} />
    </QueueCard>
  );
}
