import { withoutCrewMember } from '@/domain/changes/crew';
import { commit } from '../commit';

export const deleteCrewMember = (id: string) =>
  commit((records) => withoutCrewMember(records, id), { message: 'Crew member deleted' });
