import { readBackup } from '@/domain/backup';
import { LIST_NAMES, type ListName, type Records } from '@/domain/records';
import type { Loss, Salvage } from '@/domain/salvage';
import { pluralize } from '@/domain/wording';
import { isRawData, readRawData } from '@/state/persistence/rawData';

export const RAW_DATA_FILE = 'officiating-raw-data.json';

/** A backup, which has a date, or what could be read of damaged records. */
export type Restorable = Salvage & { savedAt?: string };

export const readRestorable = async (text: string): Promise<Restorable> =>
  isRawData(text) ? readRawData(text) : { ...readBackup(text), losses: [] };

const NOUNS: Record<ListName, string> = {
  games: 'game',
  payments: 'payment',
  adjustments: 'adjustment',
  mileage: 'trip',
  expenses: 'expense',
  reviews: 'review',
  crew: 'crew member',
  feeds: 'feed',
};

export const describeContents = (records: Records) =>
  LIST_NAMES.filter((name) => name === 'games' || records[name].length > 0)
    .map((name) => pluralize(records[name].length, NOUNS[name]))
    .join(', ');

export function describeLoss({ name, count }: Loss, kept: Records): string {
  if (name === 'settings') return 'your settings (check the currency and the mileage rate afterward)';
  if (name === 'entitlement')
    return 'the record of your subscription (see Subscription in Settings afterward)';
  if (count !== null) return pluralize(count, NOUNS[name]);
  return `${kept[name].length > 0 ? 'some' : 'all'} ${NOUNS[name]}s`;
}
