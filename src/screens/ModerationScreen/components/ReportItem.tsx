import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {QueuedReport} from '@hitoiki/domain';

import AppText from '@/components/AppText';

import QueueCard from './QueueCard';
import SenderNote from './SenderNote';

export default function ReportItem({item}: {item: QueuedReport}) {
  const {t} = useTranslation();
  const {id, spot, comment} = item;

  return (
    <QueueCard
      spot={spot}
      acts={[
        {on: 'reports', id, act: 'apply'},
        {on: 'reports', id, act: 'reject'},
        comment
          ? {on: 'comments', id: comment.id, act: 'hide'}
          : {on: 'spots', id: spot.id, act: 'hide'},
      ]}>
      <AppText className="font-bold text-14 text-warning">
        {t(`report.reason.${item.reason}`)}
      </AppText>
      {comment && (
        <View className="gap-1 rounded-control bg-fill p-3">
          <SenderNote item={{...comment, note: comment.text}} />
        </View>
      )}
      <SenderNote item={item} />
    </QueueCard>
  );
}
