import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { dismissToast, LIFETIME_MS, useToasts, type ToastSlot } from './toastStore';

// Clear of footers and the floating button, so a second tap on Save cannot land on Undo.
const ABOVE_FOOTER = 84;

function ToastAt({ slot }: { slot: ToastSlot }) {
  const toast = useToasts((toasts) => toasts[slot]);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dismissToast(slot), LIFETIME_MS[slot]);
    return () => clearTimeout(timer);
  }, [toast, slot]);

  if (!toast) return null;
  return (
    <View className="flex-row items-center gap-1 rounded-xl border border-edge bg-raised pl-4">
      <Text role="alert" className="flex-1 py-3">
        {toast.message}
      </Text>
      {toast.action && <Button kind="link" label={toast.action.label} onPress={toast.action.run} />}
      <IconButton label="Dismiss" icon="close" onPress={() => dismissToast(slot)} />
    </View>
  );
}

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-4 gap-2" style={{ bottom: bottom + ABOVE_FOOTER }}>
      <ToastAt slot="notice" />
      <ToastAt slot="offer" />
    </View>
  );
}
