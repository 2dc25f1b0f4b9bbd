import * as v from 'valibot';
import { rateInput, sportsInput } from '@/domain/inputs';
import { rateText } from '@/domain/numberText';
import type { Settings } from '@/domain/records';
import { useForm } from '@/shared/components/forms/useForm';
import { useRateQuestion } from '@/shared/components/forms/useRateQuestion';

const schema = v.object({
  defaultSports: v.pipe(sportsInput, v.minLength(1, 'Choose at least one sport.')),
  mileageRateCents: rateInput,
  currency: v.string(),
  seasonStartMonth: v.number(),
});

/** The fields that Onboarding and Settings share. Render `rateSheet`. */
export function usePreferencesForm(saved: Settings) {
  const form = useForm({ ...saved, mileageRateCents: rateText(saved.mileageRateCents) }, schema);
  const { checkRate, rateSheet } = useRateQuestion(saved.mileageRateCents);

  function submit(save: (settings: Settings) => void) {
    const settings = form.validate();
    if (!settings) return;
    checkRate({
      rateCents: settings.mileageRateCents,
      currency: settings.currency,
      onAnswer(mileageRateCents) {
        form.update({ mileageRateCents: rateText(mileageRateCents) });
        save({ ...settings, mileageRateCents });
      },
    });
  }

  return { form, submit, rateSheet };
}

export type PreferencesForm = ReturnType<typeof usePreferencesForm>['form'];
