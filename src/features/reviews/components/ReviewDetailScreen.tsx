import { averageRating, ratingText, reviewOf } from '@/domain/reviews';
import { sportOf } from '@/domain/sports';
import { dotted, gameTitle } from '@/domain/wording';
import { Scroll } from '@/shared/components/layout/Frame';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Text } from '@/shared/components/ui/Text';
import type { ScreenProps } from '@/shared/config/routes';
import { formatDay } from '@/shared/utils/formatDate';
import { useAccount } from '@/state/accounts';
import { useRecords } from '@/state/recordsStore';
import { AnswersByScope } from './AnswersByScope';

export function ReviewDetailScreen({ navigation, route }: ScreenProps<'ReviewDetail'>) {
  const { gameId } = route.params;
  const account = useAccount(gameId);
  const review = useRecords(({ reviews }) => reviewOf(reviews, gameId));
  if (!account || !review) return <GoneScreen what="review" />;

  return (
    <Screen
      title={gameTitle(account.game)}
      subtitle={dotted(`${sportOf(review.sport).name} review`, formatDay(account.startMs))}
      footer={<Button grow label="Edit" onPress={() => navigation.navigate('ReviewEditor', { gameId })} />}
    >
      <Scroll>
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
      </Scroll>
    </Screen>
  );
}
