import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isHeading, keyOfEntry, listingFrom, type ListEntry, type Listing } from '../utils/gameListing';

export interface MonthListProps {
  listing: Listing;
  renderEntry: (entry: ListEntry) => ReactElement;
  empty: ReactElement;
  /** The entry at the top when the list opens, and again whenever `reopensOn` changes. */
  opening: number;
  reopensOn: unknown;
}

// FlashList places every entry that it is given, so earlier years join it only as the user nears them.
// Today then keeps its index from one keystroke to the next, which spares the list a scroll.
const ENTRIES_PER_STEP = 250;

const typeOfEntry = (entry: ListEntry) => (isHeading(entry) ? 'heading' : 'game');

/** Games under pinned month headings, starting at any of them. */
export function MonthList({ listing, renderEntry, empty, opening, reopensOn }: MonthListProps) {
  const list = useRef<FlashListRef<ListEntry>>(null);
  const [reach, setReach] = useState(ENTRIES_PER_STEP);
  const { entries, headingIndices, omitted } = listingFrom(listing, opening - reach);
  const index = opening - omitted;
  const [firstIndex] = useState(index);
  const shownFor = useRef(reopensOn);
  const reopen = useEffectEvent(() => void list.current?.scrollToIndex({ index, animated: false }));
  useEffect(() => {
    if (shownFor.current !== reopensOn) reopen();
    shownFor.current = reopensOn;
  }, [reopensOn]);

  return (
    <FlashList
      ref={list}
      data={entries}
      stickyHeaderIndices={headingIndices}
      initialScrollIndex={firstIndex || undefined}
      onStartReached={omitted > 0 ? () => setReach(index + ENTRIES_PER_STEP) : undefined}
      onStartReachedThreshold={3}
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
