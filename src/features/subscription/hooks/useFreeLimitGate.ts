import { useNavigation } from '@react-navigation/native';
import { needsPro } from '@/domain/changes/games';
import type { Game } from '@/domain/records';
import { currentRecords } from '@/state/recordsStore';

export const isGated = (game: Game) => needsPro(currentRecords(), game, new Date());

/** Runs `save` at once, or after the user comes back from the Paywall with Pro. */
export function useFreeLimitGate() {
  const navigation = useNavigation();
  return (game: Game, save: () => void, onDismissed?: () => void) => {
    if (!isGated(game)) return save();
    // A second tap while the Paywall is opening must not queue the save twice.
    if (!navigation.isFocused()) return;
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      if (isGated(game)) onDismissed?.();
      else save();
    });
    navigation.navigate('Paywall');
  };
}
