import { dayOfMonthNumber, monthNumberOfDate } from '@/domain/calendar';
import { CURRENCY_NAMES } from '@/domain/currencies';
import { seasonOfMonth } from '@/domain/season';
import { joinWithDots } from '@/domain/wording';
import { RateField } from '@/shared/components/forms/RateField';
import { SelectField } from '@/shared/components/forms/SelectField';
import { SportsField } from '@/shared/components/forms/SportFields';
import { formatMonthName, formatSeasonRange } from '@/shared/utils/formatDate';
import { useToday } from '@/state/today';
import type { PreferencesForm } from '../hooks/usePreferencesForm';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const JANUARY_2000 = 2000 * 12;

export function PreferenceFields({ form }: { form: PreferencesForm }) {
  const season = seasonOfMonth(monthNumberOfDate(useToday()), form.values.seasonStartMonth);
  return (
    <>
      <SportsField label="Your sports" {...form.field('defaultSports')} />
      <SelectField
        label="Season starts in"
        hint={`This season: ${formatSeasonRange(season)}`}
        options={MONTHS}
        nameOf={(month) => formatMonthName(dayOfMonthNumber(JANUARY_2000 + month - 1))}
        {...form.field('seasonStartMonth')}
      />
      <RateField
        currency={form.values.currency}
        label="Mileage rate"
        hint="For new trips; check the rate that applies to you."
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
