import { useRef } from 'react';
import type { Game, GameStatus, SportCode } from '@/domain/records';
import { positionOf, sportOf } from '@/domain/sports';
import { awaitsNewDate, editorStatuses } from '@/domain/status';
import { STATUS_NAMES } from '@/domain/wording';
import { CrewField } from '@/features/crew';
import { ChipField } from '@/shared/components/forms/ChipField';
import { FieldPair } from '@/shared/components/forms/Field';
import { SportField } from '@/shared/components/forms/SportFields';
import { TextField } from '@/shared/components/forms/TextField';
import type { Form } from '@/shared/components/forms/useForm';
import { useSettings } from '@/state/recordsStore';
import { statusFollowing, typedStart, type GameDraft } from '../utils/gameDraft';
import { FeeFields } from './FeeFields';
import { NotPostponedField } from './NotPostponedField';
import { StartFields } from './StartFields';
import { SuggestingField } from './SuggestingField';

interface Props {
  form: Form<GameDraft>;
  saved: Game | undefined;
  /** The game that Add another came from. */
  follows: Game | undefined;
}

export function GameFields({ form, saved, follows }: Props) {
  const { defaultSports } = useSettings();
  const { sport, positionId } = form.values;
  const statusChosen = useRef(false);
  const changeSport = (next: SportCode) =>
    form.update({ sport: next, positionId: positionOf({ sport: next, positionId })?.id ?? '' });

  // Completed was only a guess from the start, so it moves with the start until the user chooses a status.
  function changeStart(changes: Partial<GameDraft>) {
    const startAt = follows && !statusChosen.current && typedStart({ ...form.values, ...changes });
    form.update(startAt ? { ...changes, status: statusFollowing(follows, startAt, new Date()) } : changes);
  }

  function chooseStatus(status: GameStatus) {
    statusChosen.current = true;
    form.update({ status });
  }

  return (
    <>
      <SportField label="Sport" favourites={defaultSports} value={sport} onChange={changeSport} />
      <StartFields form={form} onChange={changeStart} />
      {saved && awaitsNewDate(saved) && <NotPostponedField form={form} saved={saved} />}
      <FieldPair>
        <TextField label="Home team" {...form.textField('homeTeam')} />
        <TextField label="Away team" {...form.textField('awayTeam')} />
      </FieldPair>
      <SuggestingField
        suggests="payer"
        label="Paid by"
        placeholder="School, league or assigner"
        {...form.textField('payer')}
      />
      <TextField label="Level" placeholder="Varsity, U14, playoff" {...form.textField('assignmentLevel')} />
      <FeeFields form={form} gameId={saved?.id} />
      <SuggestingField suggests="location" label="Location" {...form.textField('location')} />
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
        value={form.values.status}
        onChange={chooseStatus}
      />
      <CrewField {...form.field('crewIds')} />
      <TextField variant="notes" label="Notes" {...form.textField('notes')} />
    </>
  );
}
