import { View } from 'react-native';
import { crewNames } from '@/domain/crew';
import type { Game } from '@/domain/records';
import { positionOf, sportOf } from '@/domain/sports';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useRecords } from '@/state/recordsStore';

export function GameFacts({ game }: { game: Game }) {
  const members = useRecords(({ crew }) => crew);
  return (
    <View className="gap-2">
      <SectionHeading title="Details" />
      <Card>
        <Fact name="Sport" value={sportOf(game.sport).name} />
        <Fact name="Home" value={game.homeTeam} />
        <Fact name="Away" value={game.awayTeam} />
        <Fact name="Location" value={game.location} />
        <Fact name="Level" value={game.assignmentLevel} />
        <Fact name="Position" value={positionOf(game)?.label} />
        <Fact name="Crew" value={crewNames(members, game.crewIds)} />
        <Fact name="Paid by" value={game.payer} />
        {game.notes !== '' && (
          <Text selectable tone="muted">
            {game.notes}
          </Text>
        )}
      </Card>
    </View>
  );
}
