import { FREE_GAMES, freeGamesSentence, freeGamesShown } from '@/domain/freeLimit';
import { Card } from '@/shared/components/ui/Card';
import { Meter } from '@/shared/components/ui/Meter';
import { Text } from '@/shared/components/ui/Text';
import { useEntitlement, useHasPro } from '@/state/entitlement';

export function FreeGamesCard() {
  const entitlement = useEntitlement();
  if (useHasPro()) return null;
  return (
    <Card>
      <Text variant="label">{freeGamesSentence(entitlement)}</Text>
      <Meter share={freeGamesShown(entitlement) / FREE_GAMES} />
    </Card>
  );
}
