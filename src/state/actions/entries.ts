// Saving and deleting the records that nothing else depends on.
import { upsert, without } from '@/domain/changes/lists';
import type { Records } from '@/domain/records';
import { commit } from '../commit';

const NOUNS = {
  adjustments: 'Adjustment',
  mileage: 'Trip',
  expenses: 'Expense',
  reviews: 'Review',
  crew: 'Crew member',
  feeds: 'Feed',
};

type ListName = keyof typeof NOUNS;
type Identified = { id: string };

export const saveEntry = <Name extends ListName>(name: Name, entry: Records[Name][number]) =>
  commit((records) => ({ ...records, [name]: upsert<Identified>(records[name], [entry]) }), {
    message: `${NOUNS[name]} saved`,
  });

/** Not for crew, whose games must let go of them too. */
export const deleteEntry = (name: Exclude<ListName, 'crew'>, id: string) =>
  commit(
    (records) => ({ ...records, [name]: without<Identified>(records[name], (entry) => entry.id === id) }),
    {
      message: `${NOUNS[name]} deleted`,
    },
  );
