import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OVER_THE_CAP } from '@/domain/changes/imports';
import { MAX_IMPORT_ROWS } from '@/domain/limits';
import { pluralize } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Notice } from '@/shared/components/feedback/Notice';
import { SportField } from '@/shared/components/forms/SportFields';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { importGames } from '@/state/actions/imports';
import { useRecords } from '@/state/recordsStore';
import type { Opened } from '../services/openFile';
import { outcomeOf } from '../utils/lineWording';
import { changesFor, previewLines, previewSummary, startsTicked, type PreviewLine } from '../utils/preview';
import type { SportChoice } from './AddFeedCard';
import { PreviewRow } from './PreviewRow';

interface Props {
  opened: Opened;
  sport: SportChoice;
  onClosed: () => void;
  /** Options of this kind of file. */
  children?: ReactNode;
}

export function PreviewStep({ opened: { source, reading }, sport, onClosed, children }: Props) {
  const games = useRecords((records) => records.games);
  const lines = useMemo(() => previewLines(reading.rows, games), [reading, games]);
  // By row, so that reading the file another way starts the ticks afresh.
  const [choices, setChoices] = useState(() => new Map<PreviewLine['row'], boolean>());
  const imported = useRef(false);

  const isTicked = (line: PreviewLine) => choices.get(line.row) ?? startsTicked(line);
  const ticked = lines.filter(isTicked);
  const left = lines.filter((line) => line.standing === 'waiting' && !isTicked(line)).length;
  const excess = ticked.length - MAX_IMPORT_ROWS;
  const tickAllOrNone =
    ticked.length > 0
      ? { label: 'Untick all', onPress: () => setChoices(new Map(lines.map(({ row }) => [row, false]))) }
      : { label: 'Tick new games', onPress: () => setChoices(new Map()) };

  function importTicked() {
    // The second tap of a double tap.
    if (imported.current) return;
    imported.current = true;
    const changes = changesFor(ticked);
    importGames({ ...changes, source, sport: sport.value }, outcomeOf(changes, left));
    onClosed();
  }

  const footer = (
    <View className="flex-1 gap-2">
      {excess > 0 && <Notice kind="error" message={`${OVER_THE_CAP} Untick ${excess}.`} />}
      <View className="flex-row gap-3">
        <Button grow kind="quiet" label="Cancel" onPress={onClosed} />
        <Button
          grow
          label={`Import ${pluralize(ticked.length, 'game')}`}
          disabled={ticked.length === 0 || excess > 0}
          onPress={importTicked}
        />
      </View>
    </View>
  );

  return (
    <Screen title="Preview" subtitle={previewSummary(lines)} footer={footer}>
      <List
        items={lines}
        keyOf={({ key }) => String(key)}
        header={
          <>
            <SportField label="Sport" {...sport} />
            {!!reading.warning && <Notice kind="warning" message={reading.warning} />}
            {children}
            {left > 0 && <Notice message={`${OVER_THE_CAP} Import again to reach the ${left} left.`} />}
            <SectionHeading title="Games" link={lines.some(startsTicked) ? tickAllOrNone : undefined} />
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={`No games in this ${source}`}
            advice="Check that the schedule is published, then try again."
          />
        }
        renderRow={(line) => (
          <PreviewRow
            line={line}
            sport={sport.value}
            ticked={isTicked(line)}
            onTick={(choice) => setChoices((current) => new Map(current).set(line.row, choice))}
          />
        )}
      />
    </Screen>
  );
}
