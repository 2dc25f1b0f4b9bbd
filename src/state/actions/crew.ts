import { withoutCrewMember } from '@/domain/changes/crew';
import { upsert } from '@/domain/changes/lists';
import type { CrewMember } from '@/domain/records';
import { changeRecords } from '../recordsStore';
import { changeWithUndo } from '../undo';

export const saveCrewMember = (member: CrewMember) =>
  changeRecords((records) => ({ ...records, crew: upsert(records.crew, member) }));

export const deleteCrewMember = (id: string) =>
  changeWithUndo('Crew member deleted', (records) => withoutCrewMember(records, id));
