import { Text, View, type TextStyle } from 'react-native';
import { dayOfMonthOf, yearOf } from '@/domain/calendar';
import { ratingText, ratingTrend, type ReviewedGame } from '@/domain/reviews';
import { ChartCard } from '@/shared/components/charts/ChartCard';
import { colors } from '@/shared/styles/theme';
import { formatDay, formatShortMonth } from '@/shared/utils/formatDate';

const LABEL_WIDTH = 44;
const SIDE_ROOM = LABEL_WIDTH / 2;

interface AxisProps {
  starts: number[];
  byDay: boolean;
  firstX: number;
  spacing: number;
  textStyle: TextStyle;
}

/** Under the newest point and as many others as fit. The library cuts its own labels to the gap between points. */
function DateAxis({ starts, byDay, firstX, spacing, textStyle }: AxisProps) {
  const every = Math.ceil(LABEL_WIDTH / spacing);
  return starts.map((startMs, index) => {
    if ((starts.length - 1 - index) % every !== 0) return null;
    const month = formatShortMonth(startMs);
    const left = firstX + index * spacing - SIDE_ROOM;
    return (
      <Text
        key={index}
        allowFontScaling={false}
        className="absolute top-[132px] text-center leading-[14px]"
        style={[textStyle, { left, width: LABEL_WIDTH }]}
      >
        {byDay ? `${dayOfMonthOf(startMs)}\n${month}` : `${month}\n${yearOf(startMs)}`}
      </Text>
    );
  });
}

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
      {({ LineChart }, look) => {
        const margin = points.length === 1 ? look.width / 2 : SIDE_ROOM;
        const spacing = (look.width - 2 * SIDE_ROOM) / Math.max(1, points.length - 1);
        return (
          <View>
            <LineChart
              {...look}
              data={points.map(({ average }) => ({ value: average }))}
              initialSpacing={margin}
              spacing={spacing}
              maxValue={5}
              noOfSections={5}
              yAxisLabelTexts={['0', '1', '2', '3', '4', '5']}
              color={colors.lime}
              dataPointsColor={colors.lime}
              dataPointsRadius={3}
            />
            <DateAxis
              starts={points.map(({ startMs }) => startMs)}
              byDay={per === 'game'}
              firstX={look.yAxisLabelWidth + margin}
              spacing={spacing}
              textStyle={look.xAxisLabelTextStyle}
            />
          </View>
        );
      }}
    </ChartCard>
  );
}
