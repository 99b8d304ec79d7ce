import {useTranslation} from 'react-i18next';

import {useOwnSpots} from '@/api/useOwnSpots';
import Message from '@/components/Message';
import Screen from '@/components/Screen';
import SignedInOnly from '@/components/SignedInOnly';
import PersonalSpotList from '@/components/spots/PersonalSpotList';

export default function MyPostsScreen() {
  const {t} = useTranslation();
  const query = useOwnSpots();
  return (
    <Screen hasBack title={t('account.myPosts')}>
      <SignedInOnly>
        <PersonalSpotList
          query={query}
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
