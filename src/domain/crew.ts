import type { CrewMember } from './records';

export const crewNames = (crew: CrewMember[], ids: string[]) =>
  crew
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');

export const byName = (crew: CrewMember[]) => [...crew].sort((a, b) => a.name.localeCompare(b.name));

export const hasInvalidPhone = ({ phoneText, phoneE164 }: CrewMember) =>
  phoneText !== '' && phoneE164 === null;
