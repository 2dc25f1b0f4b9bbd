import { useRef, type ReactElement } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { ErrorFinder } from '../forms/ErrorFinder';

interface Props<Item> extends Pick<FlatListProps<Item>, 'initialNumToRender'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/** Draws only the rows near the screen, so its cost does not grow with the years. */
export function List<Item>({ items, keyOf, renderRow, header, empty, initialNumToRender = 8 }: Props<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const scrollTo = (offset: number, animated: boolean) => list.current?.scrollToOffset({ offset, animated });
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className="pb-2">{renderRow(item)}</View>}
      ListHeaderComponent={
        header && (
          <ErrorFinder className="gap-3 pb-2" scrollTo={scrollTo}>
            {header}
          </ErrorFinder>
        )
      }
      ListEmptyComponent={empty}
      contentContainerClassName="p-4 pb-[90px]"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={initialNumToRender}
      maxToRenderPerBatch={6}
      windowSize={5}
    />
  );
}
