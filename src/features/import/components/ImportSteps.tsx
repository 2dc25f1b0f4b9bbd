import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { SPORT_CODES, type SportCode } from '@/domain/records';
import { setFeedSport } from '@/state/actions/imports';
import { useSettings } from '@/state/recordsStore';
import type { Opened } from '../services/openFile';
import type { Ticks } from '../utils/plan';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

export function ImportSteps() {
  const { defaultSports } = useSettings();
  const [sport, setSport] = useState<SportCode>(defaultSports[0] ?? SPORT_CODES[0]);
  const [opened, setOpened] = useState<Opened>();
  const [ticks, setTicks] = useState<Ticks>(() => new Map());
  const [choosingColumns, setChoosingColumns] = useState(false);
  const [addedIds, setAddedIds] = useState<string[]>([]);

  // Every way back, the system's too, goes back one step.
  usePreventRemove(opened !== undefined, () => {
    if (choosingColumns) setChoosingColumns(false);
    else setOpened(undefined);
  });

  function open(next: Opened) {
    if (next.feed) setSport(next.feed.sport);
    setTicks(new Map());
    setOpened(next);
  }

  function chooseSport(next: SportCode) {
    if (opened?.feed) setFeedSport(opened.feed.url, next);
    setSport(next);
  }

  const sportChoice = { value: sport, onChange: chooseSport, favourites: defaultSports };
  if (!opened) return <SourceStep sport={sportChoice} addedIds={addedIds} onOpened={open} />;

  if (opened.csv && choosingColumns)
    return <ColumnsStep csv={opened.csv} onRemapped={setOpened} onDone={() => setChoosingColumns(false)} />;

  return (
    <PreviewStep
      opened={opened}
      sport={sportChoice}
      ticks={ticks}
      onTicked={setTicks}
      onRemapped={setOpened}
      onColumns={() => setChoosingColumns(true)}
      onImported={(ids) => {
        setAddedIds(ids);
        setOpened(undefined);
      }}
      onClosed={() => setOpened(undefined)}
    />
  );
}
