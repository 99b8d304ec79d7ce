import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {useFavourites} from '@/api/useFavourites';
import FreshnessBanner from '@/components/FreshnessBanner';
import Message from '@/components/Message';
import SpotList from '@/components/spots/SpotList';
import {useLocation} from '@/hooks/useLocation';

import UnlistedRow from '../components/UnlistedRow';

export default function FavouritesSection() {
  const {t} = useTranslation();
  const {fix} = useLocation();
  const {data, isError, refetch} = useFavourites();
  useFocusEffect(
    useCallback(() => void refetch({cancelRefetch: false}), [refetch]),
  );

  const unlisted = (data?.unlistedIds ?? []).map(id => (
    <UnlistedRow key={id} spotId={id} />
  ));

  return (
    <>
      {data && (
        <FreshnessBanner
          fetchedAt={data.fetchedAt}
          onRetry={isError ? refetch : undefined}
        />
      )}
      <SpotList
        items={data?.spots}
        origin={fix}
        hasFailed={isError}
        reload={refetch}
        ListFooterComponent={<>{unlisted}</>}
        whenEmpty={
          unlisted.length > 0 ? (
            <ScrollView>{unlisted}</ScrollView>
          ) : (
            <Message
              icon="favourite"
              title={t('favourites.none')}
              body={t('favourites.noneBody')}
            />
          )
        }
      />
    </>
  );
}
