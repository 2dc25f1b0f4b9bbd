import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { SPORT_CODES, type SportCode } from '@/domain/records';
import { useSettings } from '@/state/recordsStore';
import type { Opened } from '../services/openFile';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { TableOptions } from './TableOptions';

export function ImportScreen() {
  const { defaultSports } = useSettings();
  const [sport, setSport] = useState<SportCode>(defaultSports[0] ?? SPORT_CODES[0]);
  const [opened, setOpened] = useState<Opened>();
  const [choosingColumns, setChoosingColumns] = useState(false);
  const sportChoice = { value: sport, onChange: setSport, favourites: defaultSports };

  // Every way back, the system's too, goes back one step.
  usePreventRemove(opened !== undefined, () => {
    if (choosingColumns) setChoosingColumns(false);
    else setOpened(undefined);
  });

  if (!opened) return <SourceStep sport={sportChoice} onOpened={setOpened} />;

  const { csv } = opened;
  if (csv && choosingColumns)
    return <ColumnsStep csv={csv} onRemapped={setOpened} onDone={() => setChoosingColumns(false)} />;

  return (
    <PreviewStep opened={opened} sport={sportChoice} onClosed={() => setOpened(undefined)}>
      {csv && <TableOptions csv={csv} onRemapped={setOpened} onColumns={() => setChoosingColumns(true)} />}
    </PreviewStep>
  );
}
