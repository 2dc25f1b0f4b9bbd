import type { Game } from '@/domain/records';
import { NOT_POSTPONED, UNPOSTPONED } from '@/domain/status';
import { Field } from '@/shared/components/forms/Field';
import type { Form } from '@/shared/components/forms/useForm';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import type { GameDraft } from '../utils/gameDraft';

export function NotPostponedField({ form, saved }: { form: Form<GameDraft>; saved: Game }) {
  const chosen = form.values.status === 'scheduled' && form.values.postponedFrom === null;
  const asSaved = { status: saved.status, postponedFrom: saved.postponedFrom };
  return (
    <Field hint={chosen ? 'It will be saved as scheduled, and needs no new date.' : undefined}>
      <ChipRow>
        <Chip
          label={NOT_POSTPONED}
          chosen={chosen}
          onPress={() => form.update(chosen ? asSaved : UNPOSTPONED)}
        />
      </ChipRow>
    </Field>
  );
}
