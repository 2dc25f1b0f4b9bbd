// What a sheet that holds a draft has in place of closing at once.
import { usePreventRemove } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Looks like the sheet's own handle, but a drag on it, or a browser's Back, only asks. */
export function AskingHandle({ onAsk }: { onAsk: () => void }) {
  usePreventRemove(true, onAsk);
  return (
    <View
      testID="sheet-handle"
      className="items-center py-2.5"
      onStartShouldSetResponder={() => true}
      onResponderGrant={onAsk}
    >
      <View className="h-1 w-[42px] rounded-full bg-edge" />
    </View>
  );
}

export function DraftQuestion({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  return (
    <>
      <Text role="alert" variant="cardTitle">
        Discard changes?
      </Text>
      <View className="flex-row gap-3">
        <Button grow variant="secondary" label="Keep editing" onPress={onKeep} />
        <Button grow variant="danger" label="Discard" onPress={onDiscard} />
      </View>
    </>
  );
}
