import { useMemo, useState } from 'react';
import { pluralize } from '@/domain/wording';
import { FeeAndPayerSheet } from '@/features/games';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { useRecords } from '@/state/recordsStore';

/** Shows for as long as any of the games just added has no fee. */
export function FeeOfferCard({ gameIds }: { gameIds: string[] }) {
  const games = useRecords((records) => records.games);
  const [inSheet, setInSheet] = useState<string[]>();
  const withoutFee = useMemo(() => {
    const added = new Set(gameIds);
    if (added.size === 0) return [];
    return games
      .filter(
        ({ id, fee, volunteer, status }) => added.has(id) && !fee && !volunteer && status !== 'canceled',
      )
      .map(({ id }) => id);
  }, [games, gameIds]);

  return (
    <>
      {withoutFee.length > 0 && (
        <Card>
          <Text role="heading" aria-level={2} variant="cardTitle">
            {pluralize(withoutFee.length, 'new game has', 'new games have')} no fee
          </Text>
          <Text tone="muted">A game counts toward what you are owed once it has one.</Text>
          <Button icon="pricetag-outline" label="Set fee and payer" onPress={() => setInSheet(withoutFee)} />
        </Card>
      )}
      {inSheet && <FeeAndPayerSheet gameIds={inSheet} onClosed={() => setInSheet(undefined)} />}
    </>
  );
}
