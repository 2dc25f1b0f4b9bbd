import { useState } from 'react';
import { dayOfMonthNumber, monthNumberOfDate } from '@/domain/calendar';
import type { Settings } from '@/domain/records';
import { seasonOfMonth } from '@/domain/season';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { SelectField } from '@/shared/components/forms/SelectField';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { Scroll } from '@/shared/components/layout/Scroll';
import type { ScreenProps } from '@/shared/config/routes';
import { formatMonthName, formatSeasonRange } from '@/shared/utils/formatDate';
import { saveSettings } from '@/state/actions/settings';
import { useSettings } from '@/state/recordsStore';
import { useToday } from '@/state/today';
import { usePreferencesForm } from '../hooks/usePreferencesForm';
import { DataSection } from './DataSection';
import { PreferenceFields } from './PreferenceFields';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const JANUARY_2000 = 2000 * 12;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const saved = useSettings();
  const form = usePreferencesForm(saved);
  const leaveAfter = useFinishAndLeave(form);
  const [relabeling, setRelabeling] = useState<Settings>();
  const season = seasonOfMonth(monthNumberOfDate(useToday()), form.values.seasonStartMonth);

  const apply = (settings: Settings) => leaveAfter(() => saveSettings(settings));

  function save() {
    const settings = form.validate();
    if (settings?.currency === saved.currency) apply(settings);
    else setRelabeling(settings);
  }

  return (
    <FormScreen title="Settings" form={form} onSave={save}>
      <Scroll>
        <PreferenceFields form={form} />
        <SelectField
          label="Season starts in"
          hint={`This season: ${formatSeasonRange(season)}`}
          options={MONTHS}
          nameOf={(month) => formatMonthName(dayOfMonthNumber(JANUARY_2000 + month - 1))}
          {...form.field('seasonStartMonth')}
        />
        <DataSection onRestored={() => form.finish(navigation.goBack)} />
      </Scroll>
      {relabeling && (
        <ConfirmSheet
          title={`Change to ${relabeling.currency}?`}
          message={`Amounts are relabeled, not converted: 60.00 ${saved.currency} becomes 60.00 ${relabeling.currency}.`}
          confirmLabel="Change currency"
          onConfirm={() => apply(relabeling)}
          onClosed={() => setRelabeling(undefined)}
        />
      )}
    </FormScreen>
  );
}
