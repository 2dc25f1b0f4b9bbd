import { CURRENCY_NAMES } from '@/domain/currencies';
import { joinWithDots } from '@/domain/wording';
import { SelectField } from '@/shared/components/forms/SelectField';
import { SportsField } from '@/shared/components/forms/SportFields';
import { TextField } from '@/shared/components/forms/TextField';
import type { PreferencesForm } from '../hooks/usePreferencesForm';

export function PreferenceFields({ form }: { form: PreferencesForm }) {
  return (
    <>
      <SportsField label="Your sports" {...form.field('defaultSports')} />
      <TextField
        kind="number"
        label="Mileage rate"
        hint="Per mile, for new trips. Check the rate that applies to you."
        {...form.textField('mileageRateCents')}
      />
      <SelectField
        label="Currency"
        options={Object.keys(CURRENCY_NAMES)}
        nameOf={(code) => joinWithDots(code, CURRENCY_NAMES[code])}
        {...form.field('currency')}
      />
    </>
  );
}
