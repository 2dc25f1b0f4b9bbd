import { useState } from 'react';
import { payerLabel, type Payer } from '@/domain/payers';
import { isAhead } from '@/domain/status';
import { totalOutstanding } from '@/domain/totals';
import { gameTitle, joinWithDots, pluralize } from '@/domain/wording';
import { useEndsUndoOffer } from '@/shared/components/feedback/toastStore';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { List } from '@/shared/components/layout/List';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Total } from '@/shared/components/ui/Total';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDay, formatTime } from '@/shared/utils/formatDate';
import { toggled } from '@/shared/utils/toggled';
import { writeOff } from '@/state/actions/payments';

export function WriteOffSheet({ payer, onClosed }: { payer: Payer; onClosed: () => void }) {
  const money = useMoney();
  const sheet = useSheet(onClosed);
  const { name, unpaid } = payer;
  const [chosen, setChosen] = useState(() => unpaid.filter(({ game }) => !isAhead(game.status)));
  useEndsUndoOffer();

  const link =
    chosen.length > 0
      ? { label: 'Untick all', onPress: () => setChosen([]) }
      : { label: 'Tick all', onPress: () => setChosen(unpaid) };

  return (
    <Sheet
      holdsList
      control={sheet}
      title="Write off games"
      subtitle={payerLabel(name)}
      icon="close-circle-outline"
      tone="yellow"
      footer={
        <>
          <Total name={pluralize(chosen.length, 'game')} cents={totalOutstanding(chosen)} tone="yellow" />
          <Button
            label="Write off"
            disabled={chosen.length === 0}
            onPress={() => sheet.close(() => writeOff(chosen))}
          />
        </>
      }
    >
      <List
        items={unpaid}
        keyOf={({ game }) => game.id}
        header={<SectionHeading title="Unpaid games" link={link} />}
        renderRow={(held) => (
          <Checkbox
            label={gameTitle(held.game)}
            details={[
              joinWithDots(
                formatDay(held.startMs),
                formatTime(held.startMs),
                `${money(held.outstanding)} owed`,
              ),
            ]}
            value={chosen.includes(held)}
            onChange={() => setChosen(toggled(chosen, held))}
          />
        )}
      />
    </Sheet>
  );
}
