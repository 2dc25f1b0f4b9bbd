import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { gamesOfPayers, payerLabel, payerOf, type Payer } from '@/domain/payers';
import { paymentsFor, receiptsIn, type Receipt } from '@/domain/receipts';
import { pluralize } from '@/domain/wording';
import { ReceiptRow, useReceiptOpener } from '@/features/payments';
import { showToast } from '@/shared/components/feedback/toastStore';
import { GameRow } from '@/shared/components/game/GameRow';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Total } from '@/shared/components/ui/Total';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { useNow } from '@/shared/hooks/useNow';
import { useBalances } from '@/state/balances';
import { sendText } from '../services/sendText';
import { reminderText } from '../utils/reminderText';
import { RenameSheet } from './RenameSheet';
import { WriteOffSheet } from './WriteOffSheet';

type Entry = string | GameBalance | Receipt;

const section = (heading: string, entries: Entry[]) => (entries.length > 0 ? [heading, ...entries] : []);

const keyOf = (entry: Entry) =>
  typeof entry === 'string' ? entry : 'game' in entry ? `game ${entry.game.id}` : `receipt ${entry.lead.id}`;

function headlineFor({ unpaid, unmarked }: Payer) {
  if (unpaid.length > 0) return `Owed for ${pluralize(unpaid.length, 'game')}`;
  return unmarked.length > 0 ? 'Nothing owed yet' : 'Paid up';
}

export function PayerScreen({ navigation, route }: ScreenProps<'Payer'>) {
  const { payer: asked, renamedFrom } = route.params;
  const money = useMoney();
  const balances = useBalances();
  const now = useNow();
  // The compiler leaves this one out, and opening a sheet would go through every game.
  const payer = useMemo(() => {
    const unrenamed = renamedFrom === undefined ? [] : gamesOfPayers(balances, [renamedFrom]);
    return payerOf(unrenamed.length > 0 ? unrenamed : gamesOfPayers(balances, [asked]), now);
  }, [balances, asked, renamedFrom, now]);
  const { games, unpaid, owed, unmarked, unmarkedDue } = payer;
  const name = games.length > 0 ? payer.name : asked;
  const [sheet, setSheet] = useState<'writeOff' | 'rename'>();
  const receipts = useReceiptOpener();
  const closeSheet = () => setSheet(undefined);
  const remind = () =>
    sendText(reminderText(payer, money)).catch(() =>
      showToast('The reminder could not be sent or copied. Try again.'),
    );

  const header = (
    <Card>
      <Total name={headlineFor(payer)} cents={owed} tone="yellow" />
      {unmarkedDue > 0 && (
        <Fact name="Not marked played, so not owed yet" value={money(unmarkedDue)} tone="muted" />
      )}
      <View className="flex-row gap-2.5">
        {owed > 0 && (
          <Button grow variant="secondary" label="Write off" onPress={() => setSheet('writeOff')} />
        )}
        {name !== '' && games.length > 0 && (
          <Button grow variant="secondary" label="Rename" onPress={() => setSheet('rename')} />
        )}
      </View>
    </Card>
  );
  const footer = games.some(({ balance }) => balance > 0) && (
    <>
      {owed > 0 && <Button grow variant="secondary" label="Send reminder" onPress={remind} />}
      <Button
        grow
        label="Record payment"
        onPress={() => navigation.navigate('RecordPayment', { payer: name })}
      />
    </>
  );

  return (
    <Screen title={payerLabel(name)} subtitle="All seasons" footer={footer}>
      <List
        items={[
          ...section('Unpaid games', unpaid),
          ...section('Not marked played', unmarked),
          ...section('Past payments', receiptsIn(paymentsFor(games))),
        ]}
        keyOf={keyOf}
        header={header}
        renderRow={(entry) => {
          if (typeof entry === 'string') return <SectionHeading title={entry} />;
          return 'game' in entry ? (
            <GameRow gameBalance={entry} showsYear />
          ) : (
            <ReceiptRow receipt={entry} onOpen={receipts.open} />
          );
        }}
      />
      {sheet === 'writeOff' && <WriteOffSheet payer={payer} onClosed={closeSheet} />}
      {sheet === 'rename' && (
        <RenameSheet
          name={name}
          onRenamed={(to) => navigation.setParams({ payer: to, renamedFrom: name })}
          onClosed={closeSheet}
        />
      )}
      {receipts.sheet}
    </Screen>
  );
}
