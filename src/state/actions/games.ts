import { withGames, withoutGames } from '@/domain/changes/games';
import { byId } from '@/domain/changes/lists';
import { withGamesPlayed, withTerms, type Outcome, type Terms } from '@/domain/changes/manyGames';
import { describeOutcome } from '@/domain/changes/outcomeWording';
import type { Game } from '@/domain/records';
import { pluralize } from '@/domain/wording';
import { showToast } from '@/shared/components/feedback/toastStore';
import { commit } from '../commit';
import { currentRecords } from '../recordsStore';

/** A new status is named beside Undo, so that a slip is seen while it can be taken back. */
export function saveGame(game: Game) {
  const { status } = byId(currentRecords().games, game.id) ?? game;
  const message = status === game.status ? 'Game saved' : `Game marked ${game.status}`;
  commit((records) => withGames(records, [game]), { message });
}

export const deleteGame = (id: string) =>
  commit((records) => withoutGames(records, [id]), { message: 'Game deleted' });

export const deleteGames = (ids: string[]) =>
  commit((records) => withoutGames(records, ids), { message: `${pluralize(ids.length, 'game')} deleted` });

function commitOutcome(outcome: Outcome, done: string): Outcome {
  if (outcome.changedCount === 0) showToast(describeOutcome('Nothing changed', outcome));
  else {
    const message = describeOutcome(`${pluralize(outcome.changedCount, 'game')} ${done}`, outcome);
    commit(() => outcome.records, { message });
  }
  return outcome;
}

export const markGamesPlayed = (ids: readonly string[]) =>
  commitOutcome(withGamesPlayed(currentRecords(), ids, new Date()), 'marked played');

export const setFeeAndPayer = (ids: readonly string[], terms: Terms) =>
  commitOutcome(withTerms(currentRecords(), ids, terms), 'updated');
