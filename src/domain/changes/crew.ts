import type { Records } from '../records';
import { amend, without } from './lists';

export const withoutCrewMember = (records: Records, id: string): Records => ({
  ...records,
  crew: without(records.crew, (member) => member.id === id),
  games: amend(
    records.games,
    ({ crewIds }) => crewIds.includes(id),
    (game) => ({ ...game, crewIds: game.crewIds.filter((kept) => kept !== id) }),
  ),
});
