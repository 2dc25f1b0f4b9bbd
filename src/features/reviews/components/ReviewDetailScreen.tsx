import { averageRating, ratingText, reviewOf } from '@/domain/reviews';
import { sportOf } from '@/domain/sports';
import { joinWithDots, gameTitle } from '@/domain/wording';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { Notice } from '@/shared/components/feedback/Notice';
import { Scroll } from '@/shared/components/layout/Scroll';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Text } from '@/shared/components/ui/Text';
import type { ScreenProps } from '@/shared/config/routes';
import { useLeaveWhenGone } from '@/shared/hooks/useLeaveWhenGone';
import { formatDay } from '@/shared/utils/formatDate';
import { deleteEntry } from '@/state/actions/entries';
import { useGameBalance } from '@/state/balances';
import { useRecords } from '@/state/recordsStore';
import { AnswersByScope } from './AnswersByScope';

export function ReviewDetailScreen({ navigation, route }: ScreenProps<'ReviewDetail'>) {
  const { gameId } = route.params;
  const gameBalance = useGameBalance(gameId);
  const review = useRecords(({ reviews }) => reviewOf(reviews, gameId));
  useLeaveWhenGone(review);
  if (!gameBalance || !review) return <GoneScreen what="review" />;
  const [reviewedAs, playedAs] = [review, gameBalance.game].map(({ sport }) => sportOf(sport).name);

  return (
    <Screen
      title={gameTitle(gameBalance.game)}
      subtitle={joinWithDots(`${reviewedAs} review`, formatDay(gameBalance.startMs))}
      footer={<Button grow label="Edit" onPress={() => navigation.navigate('ReviewEditor', { gameId })} />}
    >
      <Scroll>
        {reviewedAs !== playedAs && (
          <Notice
            message={`These are the ${reviewedAs} questions. For the ${playedAs} ones, delete this review and start another.`}
          />
        )}
        <Card>
          <Fact name="Average" value={ratingText(averageRating([review]))} tone="lime" />
          {review.overallNote !== '' && <Text>{review.overallNote}</Text>}
        </Card>
        <AnswersByScope answers={review.answers}>
          {({ text, rating, comment }) => (
            <>
              <Text>{text}</Text>
              <Text variant="cardTitle" tone="lime">
                {rating} of 5
              </Text>
              {comment !== '' && <Text tone="muted">{comment}</Text>}
            </>
          )}
        </AnswersByScope>
        <DeleteButton
          what="review"
          consequence="Its ratings and comments leave Performance. The game is kept, and can be reviewed again."
          onDelete={() => deleteEntry('reviews', review.id)}
        />
      </Scroll>
    </Screen>
  );
}
