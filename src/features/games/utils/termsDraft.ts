import * as v from 'valibot';
import type { Terms } from '@/domain/changes/manyGames';
import { lineInput } from '@/domain/inputs';
import { nameKey } from '@/domain/wording';
import { feeSchema } from './gameDraft';

/** In Paid by, this stands for each game's own home team. */
export const HOME_TEAM = 'The home team';

export const BLANK_TERMS = { fee: '', payer: '' };

export const meansHomeTeam = (payer: string) => nameKey(payer) === nameKey(HOME_TEAM);

const unlessBlank = <Output>(input: v.GenericSchema<string, Output>) =>
  v.pipe(
    v.string(),
    v.transform((text) => text.trim() || undefined),
    v.optional(input),
  );

const payerSchema = v.pipe(
  lineInput,
  v.transform((name): Terms['payer'] => (meansHomeTeam(name) ? 'homeTeam' : { name })),
);

export const termsSchema = v.pipe(
  v.object({ fee: unlessBlank(feeSchema), payer: unlessBlank(payerSchema) }),
  v.forward(
    v.check(({ fee, payer }) => fee !== undefined || payer !== undefined, 'Enter a fee, a payer or both.'),
    ['fee'],
  ),
);
