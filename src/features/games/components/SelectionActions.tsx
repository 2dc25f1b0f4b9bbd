import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { payableAmong } from '@/domain/changes/manyGames';
import { describeOutcome } from '@/domain/changes/outcomeWording';
import { pluralize } from '@/domain/wording';
import { useFreeLimitGate } from '@/features/subscription';
import { showToast } from '@/shared/components/feedback/toastStore';
import { Button } from '@/shared/components/ui/Button';
import { useAfterReturning } from '@/shared/components/forms/useAfterReturning';
import { markGamesPlayed } from '@/state/actions/games';
import { currentRecords } from '@/state/recordsStore';
import { DeleteGamesSheet } from './DeleteGamesSheet';
import { FeeAndPayerSheet } from './FeeAndPayerSheet';

interface Props {
  chosen: GameBalance[];
  onDone: () => void;
}

/** What can be done to the ticked games. Backing out of any of it keeps them ticked. */
export function SelectionActions({ chosen, onDone }: Props) {
  const navigation = useNavigation();
  const afterReturning = useAfterReturning();
  const gate = useFreeLimitGate();
  const [sheet, setSheet] = useState<'terms' | 'delete'>();
  const closeSheet = () => setSheet(undefined);
  const ids = chosen.map(({ game }) => game.id);
  const action = { grow: true, disabled: ids.length === 0 };

  const markPlayed = () =>
    gate(() => {
      if (markGamesPlayed(ids).changedCount > 0) onDone();
    });

  function recordPayment() {
    const payable = payableAmong(chosen);
    if (payable.skipped.length > 0)
      showToast(describeOutcome(`${pluralize(payable.ids.length, 'game')} to pay`, payable));
    if (payable.ids.length === 0) return;
    const { payments } = currentRecords();
    afterReturning(() => {
      if (currentRecords().payments !== payments) onDone();
    });
    navigation.navigate('RecordPayment', { gameIds: payable.ids.join(',') });
  }

  return (
    <View className="flex-1 gap-2">
      <View className="flex-row gap-2">
        <Button {...action} variant="secondary" label="Set fee and payer" onPress={() => setSheet('terms')} />
        <Button {...action} label="Mark played" onPress={markPlayed} />
      </View>
      <View className="flex-row gap-2">
        <Button {...action} variant="destructive" label="Delete" onPress={() => setSheet('delete')} />
        <Button {...action} variant="secondary" label="Record payment" onPress={recordPayment} />
      </View>
      {sheet === 'terms' && <FeeAndPayerSheet gameIds={ids} onSaved={onDone} onClosed={closeSheet} />}
      {sheet === 'delete' && <DeleteGamesSheet balances={chosen} onDeleted={onDone} onClosed={closeSheet} />}
    </View>
  );
}
