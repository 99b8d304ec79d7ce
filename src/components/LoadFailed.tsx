import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connection';

import Button from './Button';
import Message from './Message';

export default function LoadFailed({onRetry}: {onRetry(): unknown}) {
  const {t} = useTranslation();
  const isOffline = useAtomValue(isOfflineAtom);
  return (
    <Message
      icon={isOffline ? 'offline' : 'problem'}
      title={t('common.loadFailed')}
      body={t(isOffline ? 'common.loadsWhenOnline' : 'common.tryInAMoment')}>
      <Button look="outline" label={t('common.retry')} onPress={onRetry} />
    </Message>
  );
}
