import { View } from 'react-native';
import { OVER_THE_CAP } from '@/domain/changes/imports';
import { gameTitle } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Notice } from '@/shared/components/feedback/Notice';
import { SportField } from '@/shared/components/forms/SportFields';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { usePreview } from '../hooks/usePreview';
import type { Opened } from '../services/openFile';
import { dayAndTime, intentOf, previewSummary } from '../utils/lineWording';
import { choiceFor, type Ticks } from '../utils/plan';
import { startsTicked } from '../utils/preview';
import type { SportChoice } from './AddFeedCard';
import { PlanTotals } from './PlanTotals';
import { PreviewRow } from './PreviewRow';
import { TableOptions } from './TableOptions';

interface Props {
  opened: Opened;
  sport: SportChoice;
  ticks: Ticks;
  onTicked: (change: (ticks: Ticks) => Ticks) => void;
  onRemapped: (opened: Opened) => void;
  onColumns: () => void;
  onImported: (addedIds: string[]) => void;
  onClosed: () => void;
}

export function PreviewStep({
  opened,
  sport,
  ticks,
  onTicked,
  onImported,
  onClosed,
  ...tableActions
}: Props) {
  const { reading, csv, feed } = opened;
  const preview = usePreview(opened, ticks, sport.value, onImported);
  const { lines, gone, plan, left, tickCount, excess } = preview;
  const tickAllOrNone =
    tickCount > 0
      ? {
          label: 'Untick all',
          onPress: () => onTicked(() => new Map(lines.map(({ row }) => [row.key, 'skip']))),
        }
      : { label: 'Tick new games', onPress: () => onTicked(() => new Map()) };
  const goneList = gone.map((game) => `\n${gameTitle(game)}, ${dayAndTime(game.startAt)}`).join('');

  const footer = (
    <View className="flex-1 gap-2">
      {excess > 0 && <Notice variant="error" message={`${OVER_THE_CAP} Untick ${excess}.`} />}
      <View className="flex-row gap-3">
        <View className="flex-1 flex-row">
          <Button grow variant="secondary" label="Not now" onPress={onClosed} />
        </View>
        <View className="flex-[2] flex-row">
          <Button
            grow
            testID="import-confirm"
            label={intentOf(plan)}
            disabled={tickCount === 0 || excess > 0}
            onPress={preview.confirm}
          />
        </View>
      </View>
    </View>
  );

  return (
    <Screen title="Preview" subtitle={previewSummary(plan, preview.unticked)} footer={footer}>
      <List
        items={lines}
        keyOf={({ row }) => String(row.key)}
        header={
          <>
            {reading.rows.some((row) => !row.sport) && <SportField label="Sport" {...sport} />}
            {!!reading.warning && <Notice variant="warning" message={reading.warning} />}
            {csv && (
              <TableOptions csv={csv} totals={excess <= 0 && <PlanTotals plan={plan} />} {...tableActions} />
            )}
            {gone.length > 0 && (
              <Notice
                variant="warning"
                message={`No longer in this feed, and left as they are:${goneList}`}
              />
            )}
            {left > 0 && <Notice message={`${OVER_THE_CAP} Import again to reach the ${left} left.`} />}
            <SectionHeading title="Games" link={lines.some(startsTicked) ? tickAllOrNone : undefined} />
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={`No games in this ${feed ? 'feed' : 'file'}`}
            advice="Check that the schedule is published, then try again."
          />
        }
        renderRow={(line) => (
          <PreviewRow
            line={line}
            sport={sport.value}
            choice={choiceFor(line, ticks)}
            onTick={(tick) => onTicked((current) => new Map(current).set(line.row.key, tick))}
          />
        )}
      />
    </Screen>
  );
}
