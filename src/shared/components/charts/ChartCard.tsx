import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { colors } from '../../styles/theme';
import { WhenLoaded } from '../feedback/WhenLoaded';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { chartLibrary } from './chartLibrary';
import type * as Charts from './giftedCharts';

const AXIS_WIDTH = 36;
const AXIS_TEXT = { color: colors.muted, fontSize: 12, fontFamily: 'Inter_400Regular' };

const chartProps = (width: number) => ({
  width,
  height: 120,
  disableScroll: true,
  endSpacing: 0,
  yAxisLabelWidth: AXIS_WIDTH,
  yAxisThickness: 0,
  xAxisColor: colors.raised,
  rulesColor: colors.raised,
  rulesType: 'solid',
  yAxisTextStyle: AXIS_TEXT,
  xAxisLabelTextStyle: AXIS_TEXT,
});

interface Props {
  title: string;
  /** The chart's figures in words, for those who cannot see it. */
  description: string;
  caption: string;
  /** Lies over the plot, to take taps. */
  overlay?: ReactNode;
  children: (charts: typeof Charts, look: ReturnType<typeof chartProps>) => ReactNode;
}

export function ChartCard({ title, description, caption, overlay, children }: Props) {
  const look = chartProps(useColumnWidth() - 32 - AXIS_WIDTH);
  return (
    <Card>
      <Text variant="cardTitle">{title}</Text>
      <View className="h-40 overflow-hidden">
        <WhenLoaded part={chartLibrary}>
          {(charts) => (
            <>
              <View accessible role="img" aria-label={description} className="pointer-events-none">
                {children(charts, look)}
              </View>
              {overlay && (
                <View
                  aria-hidden
                  className="absolute inset-y-0 right-0 flex-row"
                  style={{ width: look.width }}
                >
                  {overlay}
                </View>
              )}
            </>
          )}
        </WhenLoaded>
      </View>
      <Text variant="label" tone="muted" aria-live="polite">
        {caption}
      </Text>
    </Card>
  );
}
