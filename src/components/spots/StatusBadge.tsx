import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Status} from '@hitoiki/domain';

import {classes} from '@/theme/classes';
import {statusLooks} from '@/theme/statusLooks';

import AppText from '../AppText';
import StatusIcon from './StatusIcon';

export default function StatusBadge({status}: {status: Status}) {
  const {t} = useTranslation();
  const {groundClass, textClass} = statusLooks[status];
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-1',
        groundClass,
      )}>
      <StatusIcon status={status} size={14} />
      <AppText className={classes('shrink font-bold text-12', textClass)}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}
