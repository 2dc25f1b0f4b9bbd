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

function limitHitBy(save: () => void): NeedsPro | undefined {
  try {
    save();
  } catch (error) {
    if (error instanceof NeedsPro) return error;
    reportRefusal(error);
  }
  return undefined;
}

/** Runs `save`. If its commit needs Pro, opens the Paywall and runs it again when the user comes back. */
export function useFreeLimitGate() {
  const navigation = useNavigation();

  return (save: () => void, { sheet, onDismissed }: Options = {}) => {
    const limit = limitHitBy(save);
    if (!limit) return;
    const completing = String(limit.count);

    function openPaywall() {
      // A second tap while the Paywall is opening must not queue the save twice.
      if (!navigation.isFocused()) return;
      const stopListening = navigation.addListener('focus', () => {
        stopListening();
        if (limitHitBy(save)) onDismissed?.();
      });
      navigation.navigate('Paywall', { completing });
    }

    if (sheet) sheet.close(openPaywall);
    else openPaywall();
  };
}
