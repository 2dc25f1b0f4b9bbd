import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { MAX_IMPORT_ROWS } from '@/domain/limits';
import type { SportCode } from '@/domain/records';
import { useFreeLimitGate } from '@/features/subscription';
import { showToast, useEndsUndoOffer } from '@/shared/components/feedback/toastStore';
import { importGames, tieGames } from '@/state/actions/imports';
import { useRecords } from '@/state/recordsStore';
import type { Opened } from '../services/openFile';
import { outcomeOf } from '../utils/lineWording';
import { choiceFor, planFor, type Ticks } from '../utils/plan';
import { gamesGoneFrom, previewLines } from '../utils/preview';

export function usePreview(
  opened: Opened,
  ticks: Ticks,
  sport: SportCode,
  onImported: (addedIds: string[]) => void,
) {
  const { games, feeds, payments, adjustments } = useRecords();
  const gate = useFreeLimitGate();
  const imported = useRef(false);
  const { rows } = opened.reading;
  const feedId = opened.feed?.id;
  useEndsUndoOffer();

  const { lines, gone } = useMemo(() => {
    const feed = feeds.find(({ id }) => id === feedId);
    const all = previewLines(rows, games, { feed, feeds, payments, adjustments });
    return { lines: all, gone: feed ? gamesGoneFrom(feed, all, games) : [] };
  }, [rows, games, feeds, payments, adjustments, feedId]);
  const plan = useMemo(() => planFor(lines, ticks, sport, feedId), [lines, ticks, sport, feedId]);
  const unticked = lines.filter((line) => choiceFor(line, ticks) === 'skip');
  const left = unticked.filter(({ standing }) => standing === 'waiting').length;

  const tie = useEffectEvent(() => tieGames(plan));
  useEffect(() => tie(), [rows]);

  function save() {
    // The second tap of a double tap.
    if (imported.current) return;
    const addedIds = importGames(plan, outcomeOf(plan, left));
    imported.current = true;
    onImported(addedIds);
  }

  const tickCount = lines.length - unticked.length;
  return {
    lines,
    unticked,
    gone,
    plan,
    left,
    tickCount,
    excess: tickCount - MAX_IMPORT_ROWS,
    confirm: () =>
      gate(save, {
        onDismissed: () => showToast('Nothing was imported. That many completed games need Pro.'),
      }),
  };
}
