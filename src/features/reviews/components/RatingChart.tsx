import { ratingText, ratingTrend, type ReviewedGame } from '@/domain/reviews';
import { ChartCard } from '@/shared/components/charts/ChartCard';
import { colors } from '@/shared/styles/theme';
import { formatDay } from '@/shared/utils/formatDate';

const SIDE_ROOM = 12;

export function RatingChart({ reviewed }: { reviewed: ReviewedGame[] }) {
  const { per, points } = ratingTrend(reviewed);
  const ends = [reviewed[0], reviewed.at(-1)].map((one) => formatDay(one?.gameBalance.startMs ?? 0));
  return (
    <ChartCard
      title="Average rating"
      description={points
        .map(({ startMs, average }) => `${formatDay(startMs)}: ${ratingText(average)}`)
        .join('; ')}
      caption={`One point per ${per}, ${[...new Set(ends)].join(' to ')}`}
    >
      {({ LineChart }, look) => (
        <LineChart
          {...look}
          data={points.map(({ average }) => ({ value: average }))}
          initialSpacing={points.length === 1 ? look.width / 2 : SIDE_ROOM}
          spacing={(look.width - 2 * SIDE_ROOM) / Math.max(1, points.length - 1)}
          maxValue={5}
          noOfSections={5}
          yAxisLabelTexts={['0', '1', '2', '3', '4', '5']}
          color={colors.lime}
          dataPointsColor={colors.lime}
          dataPointsRadius={3}
        />
      )}
    </ChartCard>
  );
}
