import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isHeading, keyOfEntry, type ListEntry, type Listing } from '../utils/gameListing';

export interface MonthListProps {
  listing: Listing;
  renderEntry: (entry: ListEntry) => ReactElement;
  empty: ReactElement;
  /** The entry at the top when the list opens, and again whenever `reopensOn` changes. */
  opening: number;
  reopensOn: unknown;
}

const typeOfEntry = (entry: ListEntry) => (isHeading(entry) ? 'heading' : 'game');

/** Games under pinned month headings, starting at any of them. */
export function MonthList({ listing, renderEntry, empty, opening, reopensOn }: MonthListProps) {
  const list = useRef<FlashListRef<ListEntry>>(null);
  const [first] = useState({ opening, reopensOn });
  const shownFor = useRef(first.reopensOn);
  const reopen = useEffectEvent(() => void list.current?.scrollToIndex({ index: opening, animated: false }));
  useEffect(() => {
    if (shownFor.current !== reopensOn) reopen();
    shownFor.current = reopensOn;
  }, [reopensOn]);

  return (
    <FlashList
      ref={list}
      data={listing.entries}
      stickyHeaderIndices={listing.headingIndices}
      initialScrollIndex={first.opening || undefined}
      keyExtractor={keyOfEntry}
      getItemType={typeOfEntry}
      renderItem={({ item }) => renderEntry(item)}
      ListEmptyComponent={empty}
      ListFooterComponent={<View className="h-[90px]" />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
