import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {useFavourites} from '@/api/useFavourites';
import Message from '@/components/Message';
import PersonalSpotList from '@/components/spots/PersonalSpotList';

import UnlistedRow from '../components/UnlistedRow';

export default function FavouritesSection() {
  const {t} = useTranslation();
  const query = useFavourites();
  const {data, refetch} = query;
  useFocusEffect(
    useCallback(() => void refetch({cancelRefetch: false}), [refetch]),
  );

  const unlisted = (data?.unlistedIds ?? []).map(id => (
    <UnlistedRow key={id} spotId={id} />
  ));

  return (
    <PersonalSpotList
      query={query}
      footer={<>{unlisted}</>}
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
  );
}
