import { useState } from 'react';
import type { Settings } from '@/domain/records';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { Scroll } from '@/shared/components/layout/Scroll';
import type { ScreenProps } from '@/shared/config/routes';
import { saveSettings } from '@/state/actions/settings';
import { useSettings } from '@/state/recordsStore';
import { usePreferencesForm } from '../hooks/usePreferencesForm';
import { DataSection } from './DataSection';
import { PreferenceFields } from './PreferenceFields';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const saved = useSettings();
  const { form, submit, rateSheet } = usePreferencesForm(saved);
  const leaveAfter = useFinishAndLeave(form);
  const [relabeling, setRelabeling] = useState<Settings>();

  const apply = (settings: Settings) => leaveAfter(() => saveSettings(settings));

  function save(settings: Settings) {
    if (settings.currency === saved.currency) apply(settings);
    else setRelabeling(settings);
  }

  return (
    <FormScreen title="Settings" form={form} onSave={() => submit(save)}>
      <Scroll>
        <PreferenceFields form={form} />
        <DataSection onRestored={() => form.finish(navigation.goBack)} />
      </Scroll>
      {rateSheet}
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
