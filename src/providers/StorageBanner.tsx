import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { TONES, type Tone } from '@/shared/styles/theme';
import { saveNow, useStorageStatus } from '@/state/persistence/storage';

function Banner(props: { tone: Tone; title: string; advice: string; children: ReactNode }) {
  return (
    <View className={`flex-row items-center gap-3 px-4 py-2 ${TONES[props.tone].tint}`}>
      <View className="flex-1">
        <Text variant="strong" tone={props.tone}>
          {props.title}
        </Text>
        <Text variant="caption">{props.advice}</Text>
      </View>
      {props.children}
    </View>
  );
}

export function StorageBanner() {
  const status = useStorageStatus();
  const [warned, setWarned] = useState(false);
  if (status.phase !== 'open') return null;
  if (status.saveFailed) {
    return (
      <Banner
        tone="red"
        title="Not saved"
        advice="Free some space, or save a backup from Settings before you close the app."
      >
        <Button variant="secondary" label="Retry" onPress={saveNow} />
      </Banner>
    );
  }
  if (!status.nearlyFull || warned) return null;
  return (
    <Banner
      tone="yellow"
      title="Storage is nearly full"
      advice="Save a backup from Settings. Then delete old games here, or restore the backup in the phone app."
    >
      <IconButton label="Hide the warning" icon="close" onPress={() => setWarned(true)} />
    </Banner>
  );
}
