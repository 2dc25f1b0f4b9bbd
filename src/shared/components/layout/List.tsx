import type { ReactElement } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

type Placement<Item> = Pick<
  FlatListProps<Item>,
  'getItemLayout' | 'initialScrollIndex' | 'initialNumToRender'
>;

interface Props<Item> extends Placement<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

export const ROW_GAP = 8;
export const LIST_PADDING = 16;

/** Draws only the rows near the screen, so its cost does not grow with the years. */
export function List<Item>({ items, keyOf, renderRow, header, empty, ...placement }: Props<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className="pb-2">{renderRow(item)}</View>}
      ListHeaderComponent={header && <View className="gap-3 pb-2">{header}</View>}
      ListEmptyComponent={empty}
      contentContainerClassName="p-4 pb-[90px]"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      {...placement}
    />
  );
}
