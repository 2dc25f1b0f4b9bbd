import { withGame, withoutGame } from '@/domain/changes/games';
import type { Game } from '@/domain/records';
import { changeRecords } from '../recordsStore';
import { changeWithUndo } from '../undo';

export const saveGame = (game: Game) => changeRecords((records) => withGame(records, game, new Date()));

export const deleteGame = (id: string) =>
  changeWithUndo('Game deleted', (records) => withoutGame(records, id));
