import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { dismissToast, LIFETIME_MS, useToasts, type ToastSlot } from './toastStore';

/** Mounted once for each slot, since a toast outlives the screen that it began on. */
export function ToastLifetime({ slot }: { slot: ToastSlot }) {
  const toast = useToasts((toasts) => toasts[slot]);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dismissToast(slot), LIFETIME_MS[slot]);
    return () => clearTimeout(timer);
  }, [toast, slot]);
  return null;
}

function ToastAt({ slot }: { slot: ToastSlot }) {
  const toast = useToasts((toasts) => toasts[slot]);
  if (!toast) return null;
  return (
    <View className="mx-4 my-2 flex-row items-center gap-1 rounded-xl border border-edge bg-raised pl-4">
      <Text role="alert" className="flex-1 py-3">
        {toast.message}
      </Text>
      {toast.action && <Button variant="link" label={toast.action.label} onPress={toast.action.run} />}
      <IconButton label="Dismiss" icon="close" onPress={() => dismissToast(slot)} />
    </View>
  );
}

const BOTH = (
  <>
    <ToastAt slot="notice" />
    <ToastAt slot="offer" />
  </>
);

function WhileInFront() {
  return useIsFocused() ? BOTH : null;
}

/** Toasts take room of their own in the screen's frame, so they never cover a figure or a button. */
export function Toasts() {
  return use(NavigationContext) ? <WhileInFront /> : BOTH;
}
