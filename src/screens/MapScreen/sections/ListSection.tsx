import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {nearestFirst, NO_FILTERS} from '@hitoiki/domain';

import Button from '@/components/Button';
import Message from '@/components/Message';
import SpotList from '@/components/spots/SpotList';

import {hasFilters} from '../filterChips';
import type {Finder} from '../hooks/useFinder';
import {useMapActions} from '../hooks/useMapActions';

export default function ListSection({finder}: {finder: Finder}) {
  const {t, i18n} = useTranslation();
  const {spots, area, filters} = finder;
  const {camera, isTooFarOut, hasPersonMoved} = finder.view;
  const {fix} = finder.location;
  const {addSpot, locate, searchHere, searchWider} = useMapActions(finder);

  const sorted = useMemo(() => {
    if (!spots) return undefined;
    if (fix) return nearestFirst(spots, fix);
    const collator = new Intl.Collator(i18n.language);
    return [...spots].sort((a, b) => collator.compare(a.name, b.name));
  }, [fix, i18n.language, spots]);

  if (isTooFarOut) {
    return (
      <Message icon="zoomIn" title={t('map.zoomIn')}>
        <Button
          label={t('map.zoomInHere')}
          onPress={() => finder.searchAround(camera.centre)}
        />
      </Message>
    );
  }

  // What panning and zooming do on the map, for those who cannot use it.
  const elsewhere = (
    <>
      <Button look="outline" {...searchWider} />
      <Button look="outline" {...locate} />
    </>
  );

  return (
    <>
      {hasPersonMoved && <Button look="quiet" icon="refresh" {...searchHere} />}
      <SpotList
        items={sorted}
        origin={fix}
        hasFailed={area.hasFailed}
        reload={area.refetch}
        whenEmpty={
          hasFilters(filters) ? (
            <Message icon="search" title={t('map.noMatches')}>
              <Button
                label={t('map.clearFilters')}
                onPress={() => finder.changeFilters(NO_FILTERS)}
              />
              {elsewhere}
            </Message>
          ) : (
            <Message
              icon="address"
              title={t('map.noSpots')}
              body={t('map.noSpotsBody')}>
              <Button {...addSpot} />
              {elsewhere}
            </Message>
          )
        }
        ListFooterComponent={
          <View className="gap-2 p-5">
            {elsewhere}
            <Button look="outline" {...addSpot} />
          </View>
        }
      />
    </>
  );
}
