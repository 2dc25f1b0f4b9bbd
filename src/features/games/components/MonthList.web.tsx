// FlashList would take the launch script past its budget, and leaves rows out of order for a keyboard and a
// screen reader. A browser zooms the page as a whole, so here every row's height is known.
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { isHeading, keyOfEntry, type ListEntry } from '../utils/gameListing';
import type { MonthListProps } from './MonthList';

const HEADING_HEIGHT = 52;
const GAME_HEIGHT = 122;
// With a content offset, FlatList leaves the first scroll to us.
const UNSCROLLED = { x: 0, y: 0 };

const heightOf = (entry: ListEntry) => (isHeading(entry) ? HEADING_HEIGHT : GAME_HEIGHT);

/** Where each entry starts, and then where the last one ends. */
function offsetsOf(entries: ListEntry[]) {
  const offsets = [0];
  let end = 0;
  for (const entry of entries) offsets.push((end += heightOf(entry)));
  return offsets;
}

export function MonthList({ listing, renderEntry, empty, opening, reopensOn }: MonthListProps) {
  const list = useRef<FlatList<ListEntry>>(null);
  const { height } = useWindowDimensions();
  const offsets = offsetsOf(listing.entries);
  // Near its end a list cannot bring `opening` to the top, so the rows above it are drawn too.
  const [firstDrawn] = useState(() => {
    const lastTop = (offsets.at(-1) ?? 0) - height;
    return Math.min(
      opening,
      offsets.findIndex((offset) => offset >= lastTop),
    );
  });
  // At offset 0 FlatList takes it that it has yet to reach its first index, and would draw nothing.
  const [backAtTop, setBackAtTop] = useState(false);
  const reopen = useEffectEvent(() =>
    list.current?.scrollToOffset({ offset: offsets[opening] ?? 0, animated: false }),
  );
  useLayoutEffect(() => reopen(), [reopensOn]);

  return (
    <FlatList
      ref={list}
      data={listing.entries}
      stickyHeaderIndices={listing.headingIndices}
      initialScrollIndex={backAtTop ? undefined : firstDrawn}
      onScroll={({ nativeEvent }) => setBackAtTop(nativeEvent.contentOffset.y <= 0)}
      contentOffset={UNSCROLLED}
      keyExtractor={keyOfEntry}
      getItemLayout={(_, index) => {
        const [offset = 0, next = 0] = offsets.slice(index, index + 2);
        return { index, offset, length: next - offset };
      }}
      renderItem={({ item }) => <View style={{ minHeight: heightOf(item) }}>{renderEntry(item)}</View>}
      ListEmptyComponent={empty}
      contentContainerClassName="pb-[90px]"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={Math.ceil(height / GAME_HEIGHT) + 1}
      maxToRenderPerBatch={6}
      windowSize={5}
    />
  );
}
