import { withGames, withoutGames } from '@/domain/changes/games';
import type { Game } from '@/domain/records';
import { commit } from '../commit';

export const saveGame = (game: Game) =>
  commit((records) => withGames(records, [game]), { message: 'Game saved' });

export const deleteGame = (id: string) =>
  commit((records) => withoutGames(records, [id]), { message: 'Game deleted' });
