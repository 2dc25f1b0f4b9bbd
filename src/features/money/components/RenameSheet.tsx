import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import * as v from 'valibot';
import { lineInput } from '@/domain/inputs';
import { payersIn } from '@/domain/payers';
import { nameKey, pluralize } from '@/domain/wording';
import { Notice } from '@/shared/components/feedback/Notice';
import { useEndsUndoOffer } from '@/shared/components/feedback/toastStore';
import { TextField } from '@/shared/components/forms/TextField';
import { useForm } from '@/shared/components/forms/useForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import { renamePayer } from '@/state/actions/payments';
import { currentBalances } from '@/state/balances';

const MOST_SUGGESTED = 6;

const schema = v.object({
  name: v.pipe(
    lineInput,
    v.check((name) => nameKey(name) !== '', 'Enter a name.'),
  ),
});

function sharedStart(a: string, b: string) {
  const differsAt = [...a].findIndex((letter, index) => letter !== b[index]);
  return differsAt < 0 ? a.length : differsAt;
}

interface Props {
  name: string;
  onRenamed: (name: string) => void;
  onClosed: () => void;
}

export function RenameSheet({ name, onRenamed, onClosed }: Props) {
  const sheet = useSheet(onClosed);
  const form = useForm({ name }, schema);
  const [others] = useState(() =>
    payersIn(currentBalances(), 0).filter(
      (payer) => payer.name !== '' && nameKey(payer.name) !== nameKey(name),
    ),
  );
  const typed = nameKey(form.values.name);
  const joined = others.find((payer) => nameKey(payer.name) === typed);
  const alike = orderBy(others, (payer) => sharedStart(typed, nameKey(payer.name)), 'desc').slice(
    0,
    MOST_SUGGESTED,
  );
  useEndsUndoOffer();

  function save() {
    const entered = form.validate();
    if (!entered) return;
    sheet.close(() => {
      renamePayer(name, entered.name);
      onRenamed(entered.name);
    });
  }

  return (
    <Sheet
      control={sheet}
      title="Rename payer"
      subtitle="On all of its games"
      icon="create-outline"
      holdsDraft={form.changed}
      footer={<Button label="Save" onPress={save} />}
    >
      <TextField
        label="Name"
        hint="Give it another payer’s name to merge the two."
        {...form.textField('name')}
      />
      {alike.length > 0 && (
        <ChipRow scrolls>
          {alike.map((payer) => (
            <Chip
              key={payer.name}
              label={payer.name}
              chosen={payer === joined}
              onPress={() => form.update({ name: payer.name })}
            />
          ))}
        </ChipRow>
      )}
      {joined && (
        <Notice
          message={`This merges it with ${joined.name}, which has ${pluralize(joined.games.length, 'game')}.`}
        />
      )}
    </Sheet>
  );
}
