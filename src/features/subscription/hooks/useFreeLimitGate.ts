import { useNavigation } from '@react-navigation/native';
import { NeedsPro } from '@/domain/freeLimit';
import { reportRefusal } from '@/shared/components/feedback/reportRefusal';
import type { SheetControl } from '@/shared/components/layout/useSheet';

interface Options {
  /** The sheet that the save came from, which must be off the screen before the Paywall shows. */
  sheet?: SheetControl;
  /** The user left the Paywall without Pro. */
  onDismissed?: () => void;
}

function hitsTheLimit(save: () => void): boolean {
  try {
    save();
  } catch (error) {
    if (error instanceof NeedsPro) return true;
    reportRefusal(error);
  }
  return false;
}

/** Runs `save`. If its commit needs Pro, opens the Paywall and runs it again when the user comes back. */
export function useFreeLimitGate() {
  const navigation = useNavigation();

  return (save: () => void, { sheet, onDismissed }: Options = {}) => {
    function openPaywall() {
      // A second tap while the Paywall is opening must not queue the save twice.
      if (!navigation.isFocused()) return;
      const stopListening = navigation.addListener('focus', () => {
        stopListening();
        if (hitsTheLimit(save)) onDismissed?.();
      });
      navigation.navigate('Paywall');
    }

    if (!hitsTheLimit(save)) return;
    if (sheet) sheet.close(openPaywall);
    else openPaywall();
  };
}
