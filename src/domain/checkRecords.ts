import * as v from 'valibot';
import { quickCheck } from './quickCheck';
import { LIST_NAMES, recordsSchema, type Records } from './records';
import { Refusal } from './refusal';

const areRecords = quickCheck(recordsSchema);

/** Returns the candidate as records, or refuses with the first thing wrong with it. */
export function checkRecords(candidate: unknown): Records {
  if (!areRecords(candidate)) throw new Refusal(firstFaultIn(candidate));
  checkLinks(candidate);
  return candidate;
}

function firstFaultIn(candidate: unknown): string {
  const path = v.safeParse(recordsSchema, candidate, { abortEarly: true }).issues?.[0].path ?? [];
  const [collection = 'records', place, field] = path.map(({ key }) => key);
  if (typeof place !== 'number') return `The ${collection} data is missing or invalid.`;
  return `Entry ${place + 1} of ${collection} has a missing or invalid ${field ?? 'value'}.`;
}

function checkLinks(records: Records) {
  for (const name of LIST_NAMES) {
    const ids = new Set(records[name].map(({ id }) => id));
    if (ids.size < records[name].length) throw new Refusal(`Two entries of ${name} share one id.`);
    if (name === 'games') checkOwners(records, ids);
  }
}

// Money on a missing game would drop out of every total unseen.
function checkOwners(records: Records, gameIds: Set<string>) {
  for (const name of ['payments', 'reviews'] as const) {
    const place = records[name].findIndex(({ gameId }) => !gameIds.has(gameId));
    if (place >= 0) throw new Refusal(`Entry ${place + 1} of ${name} belongs to a game that is missing.`);
  }
}
