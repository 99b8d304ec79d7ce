import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {type ReactNode, useState} from 'react';

import LoadFailed from './LoadFailed';
import SkeletonRows from './SkeletonRows';

export interface LoadedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data'
> {
  /** Undefined until something is known. */
  items: Item[] | undefined;
  hasFailed: boolean;
  reload(): Promise<unknown>;
  whenEmpty: ReactNode;
}

/** A list in all its states. A failed load never looks like an empty result. */
export default function LoadedList<Item extends {id: string}>({
  items,
  hasFailed,
  reload,
  whenEmpty,
  ...list
}: LoadedListProps<Item>) {
  const [isPulled, setIsPulled] = useState(false);

  if (hasFailed && !items) return <LoadFailed onRetry={reload} />;
  if (!items) return <SkeletonRows />;
  if (items.length === 0) return whenEmpty;

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Or a nearer spot would arrive out of sight, above the first row.
      maintainVisibleContentPosition={{disabled: true}}
      refreshing={isPulled}
      onRefresh={() => {
        setIsPulled(true);
        void reload().finally(() => setIsPulled(false));
      }}
      {...list}
    />
  );
}
