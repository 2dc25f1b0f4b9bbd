import * as v from 'valibot';
import { rateInput, sportsInput } from '@/domain/inputs';
import { rateText } from '@/domain/numberText';
import type { Settings } from '@/domain/records';
import { useForm } from '@/shared/components/forms/useForm';

const schema = v.object({
  defaultSports: v.pipe(sportsInput, v.minLength(1, 'Choose at least one sport.')),
  mileageRateCents: rateInput,
  currency: v.string(),
  seasonStartMonth: v.number(),
});

export const usePreferencesForm = (settings: Settings) =>
  useForm({ ...settings, mileageRateCents: rateText(settings.mileageRateCents) }, schema);

export type PreferencesForm = ReturnType<typeof usePreferencesForm>;
