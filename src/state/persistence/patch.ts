// A page's changes in few characters, for a save that has no room to write its pages again.
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import * as v from 'valibot';

/** A record of any collection, checked or not. */
export type Entry = Record<string, unknown>;

const fields = v.custom<Entry>((value) => typeof value === 'object' && value !== null);

/** Each step copies `count` entries of the base from `at`; copies one and sets fields; or adds an entry. */
export const patchSchema = v.array(
  v.union([
    v.object({ at: v.number(), count: v.number() }),
    v.object({ at: v.number(), set: fields }),
    v.object({ add: fields }),
  ]),
);

type Patch = v.InferOutput<typeof patchSchema>;

export function patchBetween(base: Entry[], entries: Entry[]): Patch {
  const indexes = new Map(base.map(({ id }, index) => [id, index]));
  const patch: Patch = [];
  for (const entry of entries) {
    const at = indexes.get(entry.id) ?? -1;
    const old = base[at];
    if (!old || Object.keys(old).some((key) => !(key in entry))) {
      patch.push({ add: entry });
      continue;
    }
    const set = old === entry ? {} : pickBy(entry, (value, key) => !isEqual(value, old[key]));
    const last = patch.at(-1);
    if (Object.keys(set).length > 0) patch.push({ at, set });
    else if (last && 'count' in last && last.at + last.count === at) last.count++;
    else patch.push({ at, count: 1 });
  }
  return patch;
}

export const applyPatch = (base: Entry[], patch: Patch): Entry[] =>
  patch.flatMap((step) => {
    if ('add' in step) return [step.add];
    return 'set' in step ? [{ ...base[step.at], ...step.set }] : base.slice(step.at, step.at + step.count);
  });
