import type { GameBalance } from './balances';
import type { CrewMember } from './records';
import { isAhead, wasPlayed } from './status';

export const crewNames = (crew: CrewMember[], ids: string[]) =>
  crew
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');

export const byName = (crew: CrewMember[]) => [...crew].sort((a, b) => a.name.localeCompare(b.name));

/** Those ahead soonest first, those worked latest first. A canceled game is neither. */
export function gamesWith(balances: GameBalance[], memberId: string) {
  const listed = balances.filter(({ game }) => game.crewIds.includes(memberId));
  return {
    listedOn: listed.length,
    ahead: listed.filter(({ game }) => isAhead(game.status)),
    worked: listed.filter(({ game }) => wasPlayed(game.status)).reverse(),
  };
}

export const hasInvalidPhone = ({ phoneText, phoneE164 }: CrewMember) =>
  phoneText !== '' && phoneE164 === null;
