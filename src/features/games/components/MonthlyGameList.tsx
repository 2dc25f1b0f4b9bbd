import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { GameRow } from '@/shared/components/game/GameRow';
import { List, LIST_PADDING, ROW_GAP } from '@/shared/components/layout/List';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatMonth } from '@/shared/utils/formatDate';
import { useToday } from '@/state/today';
import { entriesByMonth, isHeading, indexOfToday, type ListEntry } from '../utils/gameListing';

const ROWS_ABOVE_TODAY = 2;
// A list too short to scroll never reports a scroll, and FlatList would leave the rows above its start blank.
const ROWS_THAT_FILL_A_SCREEN = 8;

const kindOf = (entry: ListEntry) => (isHeading(entry) ? 'heading' : 'game');

/** Opens near today. Jumping there needs every row's offset, so each kind of row keeps one height. */
export function MonthlyGameList({ balances, empty }: { balances: GameBalance[]; empty: ReactElement }) {
  const money = useMoney();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const [heights, setHeights] = useState({ heading: 44, game: 40 + Math.max(74, 74 * fontScale) });
  const entries = entriesByMonth(balances);
  const [opening] = useState(() =>
    Math.max(
      0,
      Math.min(indexOfToday(entries, today) - ROWS_ABOVE_TODAY, entries.length - ROWS_THAT_FILL_A_SCREEN),
    ),
  );

  const offsets = [LIST_PADDING];
  for (const entry of entries) offsets.push((offsets.at(-1) ?? 0) + heights[kindOf(entry)] + ROW_GAP);

  function renderRow(entry: ListEntry) {
    const kind = kindOf(entry);
    return (
      <View
        className="justify-center"
        style={{ minHeight: heights[kind] }}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > heights[kind] + 1) setHeights((known) => ({ ...known, [kind]: layout.height }));
        }}
      >
        {isHeading(entry) ? (
          <SectionHeading
            title={formatMonth(entry.month)}
            note={entry.monthOutstanding > 0 ? `${money(entry.monthOutstanding)} outstanding` : undefined}
          />
        ) : (
          <GameRow gameBalance={entry} />
        )}
      </View>
    );
  }

  return (
    <List
      items={entries}
      keyOf={(entry) => (isHeading(entry) ? `month ${entry.month}` : `game ${entry.game.id}`)}
      renderRow={renderRow}
      empty={empty}
      initialScrollIndex={opening < entries.length ? opening : 0}
      getItemLayout={(_, index) => {
        const [offset = 0, next = 0] = offsets.slice(index, index + 2);
        return { index, offset, length: next - offset };
      }}
    />
  );
}
