import dayjs from 'dayjs';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connection';
import {useNow} from '@/hooks/useNow';
import {joinPhrases} from '@/i18n/phrases';

import Banner from './Banner';

interface Props {
  /** When what is on screen was fetched, if anything is. */
  fetchedAt?: number;
  /** Given when the last attempt to update it failed. */
  onRetry?: () => unknown;
}

/** Says so whenever what is on screen may be out of date. */
export default function FreshnessBanner({fetchedAt, onRetry}: Props) {
  const {t} = useTranslation();
  const now = useNow();
  const isOffline = useAtomValue(isOfflineAtom);

  const time = dayjs(fetchedAt);
  const format = time.isSame(now, 'day') ? 'H:mm' : t('time.dateFormat');
  const age = fetchedAt
    ? t('common.lastUpdated', {time: time.format(format)})
    : undefined;

  if (isOffline) {
    return (
      <Banner icon="offline" text={joinPhrases(t('common.offline'), age)} />
    );
  }
  if (!onRetry) return null;
  return (
    <Banner
      icon="problem"
      text={joinPhrases(t('common.updateFailed'), age)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
