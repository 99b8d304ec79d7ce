import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueueItems, QueueName} from '@/api/routes';
import {useQueue} from '@/api/useModeration';
import Banner from '@/components/Banner';
import FreshnessBanner from '@/components/FreshnessBanner';
import LoadedList from '@/components/LoadedList';
import Message from '@/components/Message';
import SkeletonRows from '@/components/SkeletonRows';

interface Props<Name extends QueueName> {
  name: Name;
  Item: ComponentType<{item: QueueItems[Name]}>;
}

export default function QueueSection<Name extends QueueName>({
  name,
  Item,
}: Props<Name>) {
  const {t} = useTranslation();
  const {data, isError, hasNextPage, fetchNextPage, refetch} = useQueue(name);
  const more = hasNextPage ? <SkeletonRows count={1} /> : null;

  return (
    <>
      {data && <FreshnessBanner onRetry={isError ? refetch : undefined} />}
      <LoadedList
        items={data}
        hasFailed={isError}
        reload={refetch}
        // The key stops a recycled row from keeping another item's busy state.
        renderItem={({item}) => <Item key={item.id} item={item} />}
        onEndReached={() => hasNextPage && void fetchNextPage()}
        ListHeaderComponent={
          name === 'reports' ? (
            <Banner icon="info" text={t('moderation.aboutReports')} />
          ) : null
        }
        ListFooterComponent={more}
        whenEmpty={
          more ?? <Message icon="check" title={t(`moderation.empty.${name}`)} />
        }
      />
    </>
  );
}
