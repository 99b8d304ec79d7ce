import {useTranslation} from 'react-i18next';

import {useOwnSpots} from '@/api/useOwnSpots';
import FreshnessBanner from '@/components/FreshnessBanner';
import Message from '@/components/Message';
import Screen from '@/components/Screen';
import SignedInOnly from '@/components/SignedInOnly';
import SpotList from '@/components/spots/SpotList';

export default function MyPostsScreen() {
  const {t} = useTranslation();
  const {data, isError, refetch} = useOwnSpots();
  return (
    <Screen hasBack title={t('account.myPosts')}>
      <SignedInOnly>
        {data && (
          <FreshnessBanner
            fetchedAt={data.fetchedAt}
            onRetry={isError ? refetch : undefined}
          />
        )}
        <SpotList
          items={data?.spots}
          origin={undefined}
          hasFailed={isError}
          reload={refetch}
          whenEmpty={
            <Message
              icon="addSpot"
              title={t('account.noPosts')}
              body={t('account.noPostsBody')}
            />
          }
        />
      </SignedInOnly>
    </Screen>
  );
}
