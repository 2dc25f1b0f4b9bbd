import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { Game, GameStatus } from '@/domain/records';
import { awaitsNewDate, NOT_POSTPONED, sheetStatuses, UNPOSTPONED } from '@/domain/status';
import { STATUS_NAMES } from '@/domain/wording';
import { useForm } from '@/shared/components/forms/useForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { ChoiceRow } from '@/shared/components/ui/ChoiceRow';
import type { IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { newStartSchema, startDraft, startFrom } from '../utils/gameDraft';
import { StartFields } from './StartFields';

const CHOICES: Record<GameStatus, { icon: IconName; detail: string }> = {
  scheduled: { icon: 'calendar-outline', detail: 'Still to be played' },
  completed: { icon: 'checkmark-circle-outline', detail: 'The fee is earned' },
  postponed: { icon: 'time-outline', detail: 'Waiting for a new date' },
  suspended: { icon: 'pause-circle-outline', detail: 'Stopped partway; the fee is earned' },
  canceled: { icon: 'close-circle-outline', detail: 'Only payments you receive count' },
};

function NewDate({ game, onChosen }: { game: Game; onChosen: (game: Game) => void }) {
  const form = useForm(startDraft(game), newStartSchema(game));
  function save() {
    const start = form.validate();
    if (start) onChosen({ ...game, status: 'scheduled', startAt: startFrom(game, start.date, start.time) });
  }
  return (
    <>
      <StartFields form={form} onChange={form.update} />
      <Button label="Save" onPress={save} />
    </>
  );
}

interface Props {
  game: Game;
  onChosen: (game: Game) => void;
  onClosed: () => void;
}

export function StatusSheet({ game, onChosen, onClosed }: Props) {
  const navigation = useNavigation();
  const sheet = useSheet(onClosed);
  const [rescheduling, setRescheduling] = useState(false);
  const statuses = sheetStatuses(game.status);
  const choose = (changed: Game) => sheet.close(() => onChosen(changed));

  return (
    <Sheet
      control={sheet}
      title={rescheduling ? 'New date' : 'Game status'}
      subtitle={`Now ${game.status}`}
      icon="swap-horizontal-outline"
    >
      {rescheduling ? (
        <NewDate game={game} onChosen={choose} />
      ) : (
        <View className="gap-2.5">
          {statuses.map((status) => (
            <ChoiceRow
              key={status}
              title={STATUS_NAMES[status]}
              {...CHOICES[status]}
              onPress={() =>
                status === 'scheduled' && awaitsNewDate(game)
                  ? setRescheduling(true)
                  : choose({ ...game, status })
              }
            />
          ))}
          {awaitsNewDate(game) && (
            <ChoiceRow
              title={NOT_POSTPONED}
              icon="arrow-undo-outline"
              detail="Back to its first date"
              onPress={() => choose({ ...game, ...UNPOSTPONED })}
            />
          )}
          {statuses.length === 0 && (
            <>
              <Text tone="muted">A completed game goes back to scheduled only in the editor.</Text>
              <Button
                variant="secondary"
                label="Open the editor"
                onPress={() => sheet.close(() => navigation.navigate('GameEditor', { gameId: game.id }))}
              />
            </>
          )}
        </View>
      )}
    </Sheet>
  );
}
