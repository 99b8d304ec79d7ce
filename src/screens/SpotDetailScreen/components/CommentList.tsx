import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import type {SpotComment} from '@hitoiki/domain';

import type {SpotExtras} from '@/api/openedSpot';
import {useComments} from '@/api/useComments';
import {blockedAuthorsAtom} from '@/atoms/preferences';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import {useNow} from '@/hooks/useNow';
import {authorPhrase, dayPhrase} from '@/i18n/phrases';

import {useCommentActions} from '../hooks/useCommentActions';
import CommentBottomSheet from './CommentBottomSheet';

export default function CommentList({
  spotId,
  extras,
}: {
  spotId: string;
  extras: SpotExtras;
}) {
  const {t} = useTranslation();
  const now = useNow();
  const blocked = useAtomValue(blockedAuthorsAtom);
  const {comments, hasOlder, isLoading, hasFailed, loadOlder} = useComments(
    spotId,
    extras,
  );
  const actionsFor = useCommentActions(spotId);
  const [chosen, setChosen] = useState<SpotComment>();
  const shown = comments.filter(
    ({author}) => !blocked.some(({id}) => id === author?.id),
  );

  return (
    <>
      {shown.length === 0 && !hasOlder && (
        <AppText className="text-muted">{t('comments.none')}</AppText>
      )}
      {shown.map(comment => {
        const name = authorPhrase(t, comment.author);
        return (
          <View key={comment.id} className="-mr-3 flex-row items-start">
            <View className="flex-1 gap-0.5 pb-1">
              <AppText className="text-13 text-muted">
                <Text className="font-bold text-strong">{name}</Text>
                {` · ${dayPhrase(t, comment.createdAt, now)}`}
              </AppText>
              <AppText selectable>{comment.text}</AppText>
            </View>
            <IconButton
              icon="more"
              label={t('comments.options', {name})}
              onPress={() => setChosen(comment)}
            />
          </View>
        );
      })}
      {hasFailed && (
        <AppText role="alert" className="text-muted">
          {t('comments.loadFailed')}
        </AppText>
      )}
      {hasOlder && (
        <Button
          look="outline"
          label={t('comments.older')}
          isBusy={isLoading}
          onPress={loadOlder}
        />
      )}
      {chosen && (
        <CommentBottomSheet
          actions={actionsFor(chosen)}
          comment={chosen}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
