import {
  averageRating,
  averagesBySport,
  ratingText,
  reviewedGames,
  type ReviewedGame,
} from '@/domain/reviews';
import { sportOf } from '@/domain/sports';
import { pluralize, joinWithDots, gameTitle } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import type { ScreenProps } from '@/shared/config/routes';
import { formatDay } from '@/shared/utils/formatDate';
import { useBalances } from '@/state/balances';
import { useRecords } from '@/state/recordsStore';
import { RatingChart } from './RatingChart';

function Overview({ reviewed }: { reviewed: ReviewedGame[] }) {
  return (
    <>
      <RatingChart reviewed={reviewed} />
      <SectionHeading title="By sport" />
      {averagesBySport(reviewed.map(({ review }) => review)).map(({ sport, count, position, crew }) => (
        <Card key={sport}>
          <Text variant="cardTitle">{joinWithDots(sportOf(sport).name, pluralize(count, 'review'))}</Text>
          <Fact name="Position" value={ratingText(position)} />
          <Fact name="Crew" value={ratingText(crew)} />
        </Card>
      ))}
      <SectionHeading title="Past reviews" />
    </>
  );
}

export function PerformanceScreen({ navigation }: ScreenProps<'Performance'>) {
  const reviewed = reviewedGames(
    useBalances(),
    useRecords(({ reviews }) => reviews),
  );
  return (
    <Screen title="Performance">
      <List
        items={[...reviewed].reverse()}
        keyOf={({ review }) => review.id}
        header={reviewed.length > 0 ? <Overview reviewed={reviewed} /> : undefined}
        empty={
          <EmptyState
            icon="analytics-outline"
            title="No reviews yet"
            advice="Open a completed game and start its review."
          />
        }
        renderRow={({ gameBalance, review }) => (
          <Row
            title={gameTitle(gameBalance.game)}
            details={[joinWithDots(sportOf(review.sport).name, formatDay(gameBalance.startMs))]}
            figure={ratingText(averageRating([review]))}
            onPress={() => navigation.navigate('ReviewDetail', { gameId: review.gameId })}
          />
        )}
      />
    </Screen>
  );
}
