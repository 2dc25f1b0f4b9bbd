import { useEffect, useState } from 'react';
import { monthNumberOfDate } from '@/domain/calendar';
import { differingStretch } from '@/domain/changes/lists';
import { seasonOfMonth } from '@/domain/season';
import { useRecords, useSettings } from '@/state/recordsStore';
import { useCurrentSeason } from '@/state/today';

/** The season in view, which turns to that of an entry when it is saved or brought back. */
export function useCostsSeason() {
  const { seasonStartMonth } = useSettings();
  const [season, setSeason] = useState(useCurrentSeason());
  useEffect(
    () =>
      useRecords.subscribe((after, before) => {
        for (const list of ['mileage', 'expenses'] as const) {
          const [saved] = differingStretch<{ date: string }>(before[list], after[list]).after;
          if (saved) setSeason(seasonOfMonth(monthNumberOfDate(saved.date), seasonStartMonth));
        }
      }),
    [seasonStartMonth],
  );
  return [season, setSeason] as const;
}
