import { useState } from 'react';
import { byId } from '@/domain/changes/lists';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { useForm } from '@/shared/components/forms/useForm';
import { Scroll } from '@/shared/components/layout/Scroll';
import type { Routes, ScreenProps } from '@/shared/config/routes';
import { useGameBalance } from '@/state/balances';
import { saveGame } from '@/state/actions/games';
import { currentRecords } from '@/state/recordsStore';
import { useGameSave } from '../hooks/useGameSave';
import { draftOf, firstDraftGame, gameFollowing, gameSchema } from '../utils/gameDraft';
import { GameFields } from './GameFields';

function openingGame(params: Routes['GameEditor']) {
  const records = currentRecords();
  const earlier = byId(records.games, params?.followsGameId);
  const now = new Date();
  const opening =
    byId(records.games, params?.gameId) ??
    (earlier ? gameFollowing(earlier, now) : firstDraftGame(records, now));
  return { opening, earlier };
}

export function GameEditorScreen({ navigation, route }: ScreenProps<'GameEditor'>) {
  const [{ opening, earlier }] = useState(() => openingGame(route.params));
  const gameBalance = useGameBalance(route.params?.gameId);
  const form = useForm(draftOf(opening), gameSchema(opening, gameBalance?.game));
  const { request, warning } = useGameSave(gameBalance, (game) =>
    form.finish(() => {
      saveGame(game);
      navigation.popTo('GameDetail', { gameId: game.id });
    }),
  );

  function save() {
    const game = form.validate();
    if (game) request(game);
  }

  return (
    <FormScreen title={gameBalance ? 'Edit game' : 'New game'} form={form} onSave={save}>
      <Scroll>
        <GameFields form={form} saved={gameBalance?.game} follows={earlier} />
      </Scroll>
      {warning}
    </FormScreen>
  );
}
