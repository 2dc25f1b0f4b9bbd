import { useMemo } from 'react';
import {
  averageRating,
  averagesBySport,
  ratingText,
  reviewedGames,
  type ReviewedGame,
} from '@/domain/reviews';
import { sportOf } from '@/domain/sports';
import { pluralize, joinWithDots, gameTitle, nameKey } from '@/domain/wording';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { TextField } from '@/shared/components/forms/TextField';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Rise } from '@/shared/components/ui/Rise';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import type { ScreenProps } from '@/shared/config/routes';
import { useSearch } from '@/shared/hooks/useSearch';
import { gameOccasion, gameSearchKey } from '@/shared/utils/gameOccasion';
import { useBalances } from '@/state/balances';
import { useRecords } from '@/state/recordsStore';
import { RatingChart } from './RatingChart';

const searchKeyOf = ({ gameBalance, review }: ReviewedGame) =>
  `${gameSearchKey(gameBalance)} ${nameKey(sportOf(review.sport).name)}`;

function Overview({ reviewed }: { reviewed: ReviewedGame[] }) {
  return (
    <>
      <Rise>
        <RatingChart reviewed={reviewed} />
      </Rise>
      <Rise order={1} className="gap-3">
        <SectionHeading title="By sport" />
        {averagesBySport(reviewed.map(({ review }) => review)).map(({ sport, count, position, crew }) => (
          <Card key={sport}>
            <Text variant="cardTitle">{joinWithDots(sportOf(sport).name, pluralize(count, 'review'))}</Text>
            <Fact name="Position" value={ratingText(position)} />
            <Fact name="Crew" value={ratingText(crew)} />
          </Card>
        ))}
      </Rise>
    </>
  );
}

export function PerformanceScreen({ navigation }: ScreenProps<'Performance'>) {
  const balances = useBalances();
  const reviews = useRecords((records) => records.reviews);
  // The compiler leaves this one out, and each keystroke would draw the chart again.
  const reviewed = useMemo(() => reviewedGames(balances, reviews), [balances, reviews]);
  const { found, searchField } = useSearch([...reviewed].reverse(), searchKeyOf);
  const header = (
    <>
      <Overview reviewed={reviewed} />
      <SectionHeading title="Past reviews" />
      <TextField placeholder="Search by team, date or place" {...searchField} />
    </>
  );
  return (
    <Screen title="Performance">
      <List
        items={found}
        keyOf={({ review }) => review.id}
        header={reviewed.length > 0 ? header : undefined}
        empty={
          reviewed.length > 0 ? (
            <EmptyLine text="Nothing matches." />
          ) : (
            <EmptyState
              icon="analytics-outline"
              title="No reviews yet"
              advice="Open a completed game and start its review."
            />
          )
        }
        renderRow={({ gameBalance, review }) => (
          <Row
            title={gameTitle(gameBalance.game)}
            details={[joinWithDots(sportOf(review.sport).name, gameOccasion(gameBalance.game))]}
            figure={ratingText(averageRating([review]))}
            onPress={() => navigation.navigate('ReviewDetail', { gameId: review.gameId })}
          />
        )}
      />
    </Screen>
  );
}
