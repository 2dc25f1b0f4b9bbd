import type { Records } from '@/domain/records';
import { storedEntries, type Entries } from './storedFormat';

const ROOT = 'officiating:root';
const GAMES = 'officiating:games:1';

const edited = (key: string, edit: (text: string) => string | null) => (records: Records) => {
  const { [key]: text = '', ...others } = storedEntries(records);
  const changed = edit(text);
  return changed === null ? others : { ...others, [key]: changed };
};

/** Ways to damage stored records that hold a $60 game with a payment, and what the app then says. */
export const DAMAGES: Record<string, { apply: (records: Records) => Entries; reason: RegExp }> = {
  'a missing part': { apply: edited(GAMES, () => null), reason: /part of the games data is missing/ },
  'a wrong length': { apply: edited(GAMES, (text) => text.slice(0, -9)), reason: /wrong length/ },
  'garbled text': { apply: edited(GAMES, (text) => text.replace('[', '#')), reason: /games data is garbled/ },
  'an invalid record': {
    apply: edited(GAMES, (text) => text.replace('"fee":6000', '"fee":60.5')),
    reason: /invalid fee/,
  },
  'a payment without its game': {
    apply: (records) => storedEntries({ ...records, games: [] }),
    reason: /game that is missing/,
  },
  'a garbled root': { apply: edited(ROOT, () => '{"format":2,'), reason: /index data is garbled/ },
  'parts with no root': { apply: edited(ROOT, () => null), reason: /index is missing/ },
  'a newer format': { apply: edited(ROOT, () => '{"format":3}'), reason: /newer version/ },
};
