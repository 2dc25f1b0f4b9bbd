import { useState } from 'react';
import { View } from 'react-native';
import { gapsIn, type Gap } from '@/domain/agenda';
import { pluralize } from '@/domain/wording';
import { ChangeStatusButton } from '@/features/games';
import { useFreeLimitGate } from '@/features/subscription';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { useDiscardQuestion } from '@/shared/components/forms/useDiscardQuestion';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { markGamesPlayed, setFeeAndPayer } from '@/state/actions/games';
import { useBalances } from '@/state/balances';
import { useToday } from '@/state/today';
import { FeeEntry } from './FeeEntry';
import { GapRow } from './GapRow';

const idOf = ({ gameBalance }: Gap) => gameBalance.game.id;

export function NeedsAttentionScreen() {
  const gaps = gapsIn(useBalances(), useToday());
  const gate = useFreeLimitGate();
  // Kept here, since a row that scrolls far away is unmounted.
  const [typedFees, setTypedFees] = useState<ReadonlyMap<string, string>>(new Map());
  const typeFee = (id: string, text: string) => setTypedFees((typed) => new Map(typed).set(id, text));
  const discardQuestion = useDiscardQuestion(
    gaps.some((gap) => gap.missing === 'fee' && typedFees.get(idOf(gap))),
  );
  const stillScheduled = gaps.filter(({ missing }) => missing === 'status').map(idOf);
  const markPlayed = (ids: string[]) => gate(() => markGamesPlayed(ids));

  function actionFor(gap: Gap) {
    const id = idOf(gap);
    if (gap.missing === 'fee') {
      const saveFee = (fee: number) => {
        setFeeAndPayer([id], { fee });
        typeFee(id, '');
      };
      return (
        <FeeEntry typed={typedFees.get(id) ?? ''} onType={(text) => typeFee(id, text)} onSave={saveFee} />
      );
    }
    return (
      <View className="min-w-[104px]">
        {gap.missing === 'date' ? (
          <ChangeStatusButton gameBalance={gap.gameBalance} />
        ) : (
          <Button variant="secondary" icon="checkmark" label="Played" onPress={() => markPlayed([id])} />
        )}
      </View>
    );
  }

  return (
    <Screen
      title="Needs attention"
      subtitle={
        stillScheduled.length > 0
          ? `${pluralize(stillScheduled.length, 'past game')} still scheduled`
          : undefined
      }
      footer={
        stillScheduled.length > 0 ? (
          <Button grow label="Mark all played" onPress={() => markPlayed(stillScheduled)} />
        ) : undefined
      }
    >
      <List
        items={gaps}
        keyOf={idOf}
        renderRow={(gap) => <GapRow gap={gap}>{actionFor(gap)}</GapRow>}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="All caught up"
            advice="Every past game has a status and a fee."
          />
        }
      />
      {discardQuestion}
    </Screen>
  );
}
