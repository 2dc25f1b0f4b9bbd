import * as v from 'valibot';
import { notesInput } from '@/domain/inputs';
import { REVIEW_SCOPES, type Answer, type Game, type Review } from '@/domain/records';
import { reviewOf, unratedAnswers } from '@/domain/reviews';
import { wasPlayed } from '@/domain/status';
import { gameTitle } from '@/domain/wording';
import { ChipField } from '@/shared/components/forms/ChipField';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { TextField } from '@/shared/components/forms/TextField';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { useForm } from '@/shared/components/forms/useForm';
import { Scroll } from '@/shared/components/layout/Scroll';
import { GoneScreen } from '@/shared/components/layout/Screen';
import { Text } from '@/shared/components/ui/Text';
import type { ScreenProps } from '@/shared/config/routes';
import { newId } from '@/shared/services/ids';
import { useGameBalance } from '@/state/balances';
import { saveEntry } from '@/state/actions/entries';
import { useRecords } from '@/state/recordsStore';
import { AnswersByScope } from './AnswersByScope';

const RATINGS = [1, 2, 3, 4, 5];

const schema = v.object({
  answers: v.array(
    v.object({
      questionId: v.string(),
      scope: v.picklist(REVIEW_SCOPES),
      text: v.string(),
      rating: v.pipe(v.number(), v.minValue(1, 'Rate this from 1 to 5.')),
      comment: notesInput,
    }),
  ),
  overallNote: notesInput,
});

function ReviewForm({ game, saved }: { game: Game; saved: Review | undefined }) {
  const form = useForm(
    { answers: saved?.answers ?? unratedAnswers(game), overallNote: saved?.overallNote ?? '' },
    schema,
  );
  const leaveAfter = useFinishAndLeave(form);
  const { answers } = form.values;

  const answerField = <Key extends 'rating' | 'comment'>(answer: Answer, key: Key) => ({
    value: answer[key],
    error: form.errorAt(`answers.${answers.indexOf(answer)}.${key}`),
    onChange: (value: Answer[Key]) =>
      form.update({ answers: answers.map((kept) => (kept === answer ? { ...answer, [key]: value } : kept)) }),
  });

  function save() {
    const entered = form.validate();
    const review = saved ?? {
      id: newId(),
      gameId: game.id,
      sport: game.sport,
      completedAt: new Date().toISOString(),
    };
    if (entered) leaveAfter(() => saveEntry('reviews', { ...review, ...entered }));
  }

  return (
    <FormScreen title="Review" subtitle={gameTitle(game)} form={form} onSave={save}>
      <Scroll>
        <Text tone="muted">Rate each from 1 (poor) to 5 (excellent).</Text>
        <AnswersByScope answers={answers}>
          {(answer) => (
            <>
              <ChipField
                label={answer.text}
                options={RATINGS}
                nameOf={String}
                {...answerField(answer, 'rating')}
              />
              <TextField
                unlabelled
                variant="notes"
                label={`Comment on question ${answers.indexOf(answer) + 1}`}
                placeholder="Comment (optional)"
                {...answerField(answer, 'comment')}
              />
            </>
          )}
        </AnswersByScope>
        <TextField variant="notes" label="Overall note" {...form.field('overallNote')} />
      </Scroll>
    </FormScreen>
  );
}

export function ReviewEditorScreen({ route }: ScreenProps<'ReviewEditor'>) {
  const { gameId } = route.params;
  const game = useGameBalance(gameId)?.game;
  const saved = useRecords(({ reviews }) => reviewOf(reviews, gameId));
  return game && wasPlayed(game.status) ? (
    <ReviewForm game={game} saved={saved} />
  ) : (
    <GoneScreen what="played game" />
  );
}
