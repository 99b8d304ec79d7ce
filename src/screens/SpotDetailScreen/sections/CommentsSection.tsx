import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SpotExtras} from '@/api/openedSpot';
import AppText from '@/components/AppText';
import SkeletonRows from '@/components/SkeletonRows';

import CommentList from '../components/CommentList';

interface Props {
  spotId: string;
  extras: SpotExtras | undefined;
  hasFailed: boolean;
}

export default function CommentsSection({spotId, extras, hasFailed}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <View className="gap-2 px-5 py-3">
        <AppText role="heading" className="font-bold text-18 text-strong">
          {t('comments.title')}
        </AppText>
        {extras && <CommentList spotId={spotId} extras={extras} />}
        {!extras && hasFailed && (
          <AppText className="text-muted">{t('comments.loadFailed')}</AppText>
        )}
      </View>
      {!extras && !hasFailed && <SkeletonRows count={1} />}
    </>
  );
}
