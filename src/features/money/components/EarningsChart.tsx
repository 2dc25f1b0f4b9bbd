import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import type { GameBalance } from '@/domain/balances';
import { dayOfMonthNumber } from '@/domain/calendar';
import type { Season } from '@/domain/season';
import { earnedByMonth } from '@/domain/totals';
import { ChartCard } from '@/shared/components/charts/ChartCard';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { Tappable } from '@/shared/components/ui/Tappable';
import { useMoney } from '@/shared/hooks/useMoney';
import { colors } from '@/shared/styles/theme';
import { formatMonth, formatMonthName } from '@/shared/utils/formatDate';

const SECTIONS = 2;

/** The smallest round step whose sections reach the value. */
function axisStep(highest: number): number {
  const needed = Math.max(1, highest / SECTIONS);
  const magnitude = 10 ** Math.floor(Math.log10(needed));
  return Math.ceil(needed / magnitude) * magnitude;
}

const shortNumber = (value: number) => (value < 1000 ? String(value) : `${value / 1000}k`);

export function EarningsChart({ balances, season }: { balances: GameBalance[]; season: Season }) {
  const money = useMoney();
  const months = earnedByMonth(balances, season);
  const [tappedMonth, setTappedMonth] = useState<number>();
  const tapped = months.find(({ month }) => month === tappedMonth);
  const best = maxBy(months, 'earned');
  if (!best?.earned) return <EmptyLine text="Monthly earnings appear once a game with a fee is completed." />;
  const step = axisStep(best.earned / 100);

  return (
    <ChartCard
      title="Earned by month"
      description={months.map(({ month, earned }) => `${formatMonth(month)}: ${money(earned)}`).join('; ')}
      caption={
        tapped
          ? `${formatMonth(tapped.month)}: ${money(tapped.earned)}`
          : `Best month: ${formatMonth(best.month)}, ${money(best.earned)}. Tap a bar for its figure.`
      }
      // Whole columns, so that a short bar is as easy to hit as a tall one.
      overlay={months.map(({ month }) => (
        <Tappable
          key={month}
          repeats
          testID="month-bar"
          tabIndex={-1}
          className="flex-1"
          onPress={() => setTappedMonth(month)}
        />
      ))}
    >
      {({ BarChart }, look) => (
        <BarChart
          {...look}
          data={months.map(({ month, earned }) => ({
            value: earned / 100,
            label: formatMonthName(dayOfMonthNumber(month)).charAt(0),
            frontColor: tapped && tapped.month !== month ? colors.edge : colors.lime,
          }))}
          barWidth={(look.width / 12) * 0.6}
          spacing={(look.width / 12) * 0.4}
          initialSpacing={4}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          noOfSections={SECTIONS}
          maxValue={step * SECTIONS}
          yAxisLabelTexts={[0, step, step * SECTIONS].map(shortNumber)}
          disablePress
        />
      )}
    </ChartCard>
  );
}
