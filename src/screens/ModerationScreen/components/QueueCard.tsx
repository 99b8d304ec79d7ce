import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ModeratedSpot} from '@hitoiki/domain';

import type {ModerationAct} from '@/api/routes';
import {useModerate} from '@/api/useModeration';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import TagList from '@/components/spots/TagList';
import Tappable from '@/components/Tappable';
import {useWriteGate} from '@/hooks/useWriteGate';

interface Props {
  spot: ModeratedSpot;
  /** The first is the main one. */
  acts: ModerationAct[];
  children: ReactNode;
}

export default function QueueCard({spot, acts, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gate = useWriteGate();
  const {mutate, isPending, variables} = useModerate();

  return (
    <View
      role="group"
      aria-label={spot.name}
      className="gap-2 border-b border-line px-5 pb-4 pt-2">
      <Tappable
        role="button"
        label={spot.name}
        className="-mb-2 flex-row items-center"
        onPress={() => navigation.navigate('SpotDetail', {spotId: spot.id})}>
        <AppText className="flex-1 font-bold text-16 text-strong">
          {spot.name}
        </AppText>
        <Icon name="forward" size={18} color="muted" />
      </Tappable>
      {spot.hiddenBy && (
        <TagList labels={[t(`moderation.hiddenBy.${spot.hiddenBy}`)]} />
      )}
      {children}
      <View className="mt-1 flex-row flex-wrap gap-2">
        {acts.map((act, index) => (
          <Button
            key={act.act}
            className="max-w-full grow"
            look={index === 0 ? 'primary' : 'outline'}
            label={
              act.on === 'comments'
                ? t('comments.hide')
                : t(`moderation.act.${act.act}`)
            }
            disabled={isPending}
            isBusy={isPending && variables.act === act.act}
            onPress={() => gate(() => mutate(act))}
          />
        ))}
      </View>
    </View>
  );
}
