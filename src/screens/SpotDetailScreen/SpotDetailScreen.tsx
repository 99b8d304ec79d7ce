import {useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {asOf} from '@/api/knownSpot';
import {useOpenedSpot} from '@/api/useOpenedSpot';
import {noteEventAtom} from '@/atoms/analytics';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Divider from '@/components/Divider';
import FreshnessBanner from '@/components/FreshnessBanner';
import LoadFailed from '@/components/LoadFailed';
import Message from '@/components/Message';
import Screen from '@/components/Screen';
import SkeletonRows from '@/components/SkeletonRows';
import {useNow} from '@/hooks/useNow';
import type {RouteProps} from '@/navigation/routes';

import HeaderActions from './components/HeaderActions';
import CommentsSection from './sections/CommentsSection';
import ContributeSection from './sections/ContributeSection';
import FactsSection from './sections/FactsSection';
import StatusSection from './sections/StatusSection';
import VoteSection from './sections/VoteSection';

export default function SpotDetailScreen({
  route,
  navigation,
}: RouteProps<'SpotDetail'>) {
  const {t} = useTranslation();
  const {spotId} = route.params;
  const {data: opened, isError, isFetching, refetch} = useOpenedSpot(spotId);
  const hasFailed = isError && !isFetching;
  const now = useNow();
  const noteEvent = useSetAtom(noteEventAtom);

  useEffect(() => noteEvent('spotOpened'), [noteEvent]);

  if (!opened) {
    return (
      <Screen hasBack>
        {opened === null && (
          <Message
            icon="hidden"
            title={t('spot.unlisted')}
            body={t('spot.unlistedBody')}>
            <Button
              label={t('common.backToMap')}
              onPress={() => navigation.popTo('Tabs', {screen: 'Map'})}
            />
          </Message>
        )}
        {opened === undefined &&
          (hasFailed ? <LoadFailed onRetry={refetch} /> : <SkeletonRows />)}
      </Screen>
    );
  }

  const {extras} = opened;
  const spot = asOf(opened.spot, now);
  const isListed = extras?.visibility !== 'hidden';

  return (
    <Screen
      hasBack
      actions={isListed && <HeaderActions spot={spot} />}
      footer={isListed && <VoteSection opened={{...opened, spot}} />}>
      <FreshnessBanner
        fetchedAt={spot.fetchedAt}
        onRetry={hasFailed ? refetch : undefined}
      />
      {!isListed && (
        <Banner icon="hidden" text={t('moderation.seenByModerators')} />
      )}
      <ScrollView>
        <StatusSection spot={spot} extras={extras} />
        <FactsSection spot={spot} />
        <Divider />
        {isListed && (
          <ContributeSection
            spot={spot}
            editableUntil={extras?.editableUntil}
          />
        )}
        <CommentsSection
          spotId={spotId}
          extras={extras}
          hasFailed={hasFailed}
        />
      </ScrollView>
    </Screen>
  );
}
