import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Game } from '@/domain/records';
import { averageRating, ratingText, reviewOf } from '@/domain/reviews';
import { wasPlayed } from '@/domain/status';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useRecords } from '@/state/recordsStore';

export function GameReview({ game }: { game: Game }) {
  const navigation = useNavigation();
  const review = useRecords(({ reviews }) => reviewOf(reviews, game.id));
  const played = wasPlayed(game.status);
  const state = review ? `Rated ${ratingText(averageRating([review]))}` : 'Not reviewed yet';
  return (
    <View className="gap-2">
      <SectionHeading title="Review" note={played ? state : 'Complete the game first'} />
      <Button
        variant="secondary"
        icon="star-outline"
        label={review ? 'Open review' : 'Start review'}
        disabled={!played}
        onPress={() => navigation.navigate(review ? 'ReviewDetail' : 'ReviewEditor', { gameId: game.id })}
      />
    </View>
  );
}
