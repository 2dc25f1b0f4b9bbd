import uniqBy from 'lodash/uniqBy';
import { isValidEntry, lacksOwner, idsOf, OWNERS, type Owned } from './checkRecords';
import {
  COLLECTION_NAMES,
  LIST_NAMES,
  NO_RECORDS,
  SUGGESTED_SETTINGS,
  type CollectionName,
  type Records,
} from './records';

export interface Loss {
  name: CollectionName;
  /** Null when the entries could not even be counted. */
  count: number | null;
}

export interface Salvage {
  records: Records;
  losses: Loss[];
}

/** Keeps every entry that is whole and still has its owner. Of two with one id, the later wins. */
export function salvage(found: Record<CollectionName, unknown[]>, partlyUnread: CollectionName[]): Salvage {
  const kept: Partial<Record<CollectionName, unknown>> = {};
  for (const name of COLLECTION_NAMES) {
    const whole = found[name].filter((entry) => isValidEntry(name, entry));
    kept[name] = uniqBy(whole.reverse(), 'id').reverse();
  }
  const { settings, entitlement, ...lists } = kept as Omit<Records, 'settings' | 'entitlement'> & {
    [Name in 'settings' | 'entitlement']: Records[Name][];
  };
  for (const { list, key, owners } of OWNERS) {
    const ids = idsOf(lists[owners]);
    Object.assign(lists, { [list]: lists[list].filter((entry: Owned) => !lacksOwner(entry[key], ids)) });
  }

  const losses: Loss[] = LIST_NAMES.map((name) => ({
    name,
    count: partlyUnread.includes(name) ? null : found[name].length - lists[name].length,
  })).filter(({ count }) => count !== 0);
  if (!settings[0]) losses.push({ name: 'settings', count: null });
  if (!entitlement[0] && (partlyUnread.includes('entitlement') || found.entitlement.length > 0)) {
    losses.push({ name: 'entitlement', count: null });
  }

  const defaultSports = [...new Set(lists.games.map(({ sport }) => sport))];
  const freeGamesUsed = lists.games.filter((game) => game.countsTowardFree).length;
  const records = {
    ...lists,
    settings: settings[0] ?? { ...SUGGESTED_SETTINGS, defaultSports },
    entitlement: entitlement[0] ?? { ...NO_RECORDS.entitlement, freeGamesUsed },
  };
  return { records, losses };
}
