import { View } from 'react-native';
import { SUGGESTED_SETTINGS } from '@/domain/records';
import { RestoreBackupButton } from '@/features/recovery';
import { PreferenceFields, usePreferencesForm } from '@/features/settings';
import { Rejections } from '@/shared/components/forms/ErrorFinder';
import { Frame } from '@/shared/components/layout/Frame';
import { Scroll } from '@/shared/components/layout/Scroll';
import { AppMark } from '@/shared/components/ui/AppMark';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { saveSettings } from '@/state/actions/settings';

export function OnboardingScreen() {
  const { form, submit, rateSheet } = usePreferencesForm(SUGGESTED_SETTINGS);
  return (
    <Frame footer={<Button grow label="Get started" onPress={() => submit(saveSettings)} />}>
      <Rejections value={form.rejections}>
        <Scroll>
          <View className="gap-2 pt-3">
            <AppMark />
            <Text role="heading" aria-level={1} variant="pageTitle" className="mt-2">
              Know who owes you what
            </Text>
            <Text tone="muted">Your games, fees and payments, kept on this device. No account needed.</Text>
          </View>
          <RestoreBackupButton variant="link" />
          <PreferenceFields form={form} />
        </Scroll>
      </Rejections>
      {rateSheet}
    </Frame>
  );
}
