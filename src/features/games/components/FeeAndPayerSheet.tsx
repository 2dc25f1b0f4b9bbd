import { useState } from 'react';
import type { GameBalance } from '@/domain/balances';
import { readOrNull } from '@/domain/inputs';
import { pluralize } from '@/domain/wording';
import { Notice } from '@/shared/components/feedback/Notice';
import { reportRefusal } from '@/shared/components/feedback/reportRefusal';
import { useEndsUndoOffer } from '@/shared/components/feedback/toastStore';
import { TextField } from '@/shared/components/forms/TextField';
import { useForm } from '@/shared/components/forms/useForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useSheet } from '@/shared/components/layout/useSheet';
import { Button } from '@/shared/components/ui/Button';
import { setFeeAndPayer } from '@/state/actions/games';
import { currentBalances } from '@/state/balances';
import { feeSchema } from '../utils/gameDraft';
import { BLANK_TERMS, HOME_TEAM, meansHomeTeam, termsSchema } from '../utils/termsDraft';
import { SuggestingField } from './SuggestingField';

const UNCHANGED = 'Leave as it is';

function gamesWithFees(gameIds: readonly string[]) {
  const chosen = new Set(gameIds);
  return currentBalances().filter(({ game }) => game.fee > 0 && chosen.has(game.id));
}

function replacementWarning(priced: GameBalance[], typedFee: string) {
  const fee = typedFee.trim() === '' ? null : readOrNull(feeSchema, typedFee);
  const replaced = fee === null ? [] : priced.filter(({ game }) => game.fee !== fee);
  if (replaced.length === 0) return undefined;
  const paidCount = replaced.filter(({ paid }) => paid > 0).length;
  const payments = paidCount > 0 ? `, ${paidCount} with payments` : '';
  return `This replaces the fee of ${pluralize(replaced.length, 'game')}${payments}.`;
}

interface Props {
  gameIds: readonly string[];
  /** Runs once the sheet is off the screen, and only after a save. */
  onSaved?: () => void;
  onClosed: () => void;
}

export function FeeAndPayerSheet({ gameIds, onSaved, onClosed }: Props) {
  const sheet = useSheet(onClosed);
  useEndsUndoOffer();
  const form = useForm(BLANK_TERMS, termsSchema);
  const [priced] = useState(() => gamesWithFees(gameIds));
  const warning = replacementWarning(priced, form.values.fee);

  function save() {
    const terms = form.validate();
    if (!terms) return;
    try {
      form.finish(() => {
        setFeeAndPayer(gameIds, terms);
        sheet.close(onSaved);
      });
    } catch (error) {
      reportRefusal(error);
    }
  }

  return (
    <Sheet
      control={sheet}
      title="Set fee and payer"
      subtitle={pluralize(gameIds.length, 'game')}
      icon="pricetag-outline"
      holdsDraft={form.changed}
      footer={
        <>
          {warning && <Notice variant="warning" message={warning} />}
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <TextField
        variant="number"
        label="Fee"
        hint="For each game"
        placeholder={UNCHANGED}
        {...form.textField('fee')}
      />
      <SuggestingField
        suggests="payer"
        firstSuggestion={HOME_TEAM}
        label="Paid by"
        hint={meansHomeTeam(form.values.payer) ? 'Each game is paid by its own home team.' : undefined}
        placeholder={UNCHANGED}
        {...form.textField('payer')}
      />
    </Sheet>
  );
}
