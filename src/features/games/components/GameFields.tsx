import { readOrNull } from '@/domain/inputs';
import type { Game, SportCode } from '@/domain/records';
import { positionOf, sportOf } from '@/domain/sports';
import { editorStatuses } from '@/domain/status';
import { STATUS_NAMES } from '@/domain/wording';
import { CrewField } from '@/features/crew';
import { ChipField } from '@/shared/components/forms/ChipField';
import { FieldPair } from '@/shared/components/forms/Field';
import { SportField } from '@/shared/components/forms/SportFields';
import { TextField } from '@/shared/components/forms/TextField';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import type { Form } from '@/shared/components/forms/useForm';
import { useSettings } from '@/state/recordsStore';
import { feeSchema, type GameDraft } from '../utils/gameDraft';
import { StartFields } from './StartFields';
import { SuggestingField } from './SuggestingField';

export function GameFields({ form, saved }: { form: Form<GameDraft>; saved: Game | undefined }) {
  const { defaultSports } = useSettings();
  const { sport, positionId, fee } = form.values;
  const changeSport = (next: SportCode) =>
    form.update({ sport: next, positionId: positionOf({ sport: next, positionId })?.id ?? '' });

  return (
    <>
      <SportField label="Sport" favourites={defaultSports} value={sport} onChange={changeSport} />
      <StartFields form={form} />
      <FieldPair>
        <TextField label="Home team" {...form.textField('homeTeam')} />
        <TextField label="Away team" {...form.textField('awayTeam')} />
      </FieldPair>
      <TextField kind="number" label="Fee" placeholder="0.00" {...form.textField('fee')} />
      {readOrNull(feeSchema, fee) === 0 && <Checkbox label="Volunteer game" {...form.field('volunteer')} />}
      <SuggestingField
        suggests="payer"
        label="Paid by"
        placeholder="School, league or assigner"
        {...form.textField('payer')}
      />
      <SuggestingField suggests="location" label="Location" {...form.textField('location')} />
      <TextField label="Level" placeholder="Varsity, U14, playoff" {...form.textField('assignmentLevel')} />
      <ChipField
        label="Position"
        options={sportOf(sport).positions.map(({ id }) => id)}
        nameOf={(id) => positionOf({ sport, positionId: id })?.label ?? ''}
        value={positionId}
        onChange={(id) => form.update({ positionId: id === positionId ? '' : id })}
      />
      <ChipField
        label="Status"
        options={editorStatuses(saved)}
        nameOf={(status) => STATUS_NAMES[status]}
        {...form.field('status')}
      />
      <CrewField {...form.field('crewIds')} />
      <TextField kind="notes" label="Notes" {...form.textField('notes')} />
    </>
  );
}
