import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';

import type {KnownSpots} from '@/api/knownSpot';
import {useLocation} from '@/hooks/useLocation';

import FreshnessBanner from '../FreshnessBanner';
import SpotList from './SpotList';

interface Props {
  query: UseQueryResult<KnownSpots>;
  whenEmpty: ReactNode;
  footer?: ReactElement;
}

/** Someone's favourites or posts. */
export default function PersonalSpotList({query, whenEmpty, footer}: Props) {
  const {fix} = useLocation();
  const {data, isError, refetch} = query;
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
        whenEmpty={whenEmpty}
        ListFooterComponent={footer}
      />
    </>
  );
}
