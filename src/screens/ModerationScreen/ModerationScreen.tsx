import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {QueueName} from '@/api/routes';
import AppText from '@/components/AppText';
import Screen from '@/components/Screen';
import SignedInOnly from '@/components/SignedInOnly';
import Tappable from '@/components/Tappable';
import {classes} from '@/theme/classes';

import HiddenSpotItem from './components/HiddenSpotItem';
import ReportItem from './components/ReportItem';
import SuggestionItem from './components/SuggestionItem';
import QueueSection from './sections/QueueSection';

const QUEUES: QueueName[] = ['suggestions', 'reports', 'spots'];

export default function ModerationScreen() {
  const {t} = useTranslation();
  const [shown, setShown] = useState<QueueName>('suggestions');

  return (
    <Screen hasBack title={t('moderation.title')}>
      <SignedInOnly>
        <View
          role="tablist"
          className="flex-row flex-wrap border-b border-line px-3">
          {QUEUES.map(name => (
            <Tappable
              key={name}
              role="tab"
              label={t(`moderation.queue.${name}`)}
              aria-selected={name === shown}
              className={classes(
                'grow items-center justify-center border-b-2 px-2',
                name === shown ? 'border-strong' : 'border-white',
              )}
              onPress={() => setShown(name)}>
              <AppText
                className={classes(
                  'font-bold',
                  name === shown ? 'text-strong' : 'text-muted',
                )}>
                {t(`moderation.queue.${name}`)}
              </AppText>
            </Tappable>
          ))}
        </View>
        {shown === 'suggestions' && (
          <QueueSection name={shown} Item={SuggestionItem} />
        )}
        {shown === 'reports' && <QueueSection name={shown} Item={ReportItem} />}
        {shown === 'spots' && (
          <QueueSection name={shown} Item={HiddenSpotItem} />
        )}
      </SignedInOnly>
    </Screen>
  );
}
