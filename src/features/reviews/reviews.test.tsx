import { within } from '@testing-library/react-native';
import { button, launch, openRow, press, screen, stored, tap } from '@testing/phone';
import { aGame, aReview, recordsWith } from '@testing/records';
import { sportOf } from '@/domain/sports';

const QUESTIONS = sportOf('soccer').questions;
const rate = ({ text }, rating) =>
  press(within(screen.getByLabelText(text)).getByRole('button', { name: rating }));

test('acceptance 7: a soccer review has six questions and needs every one rated', async () => {
  await launch(recordsWith({ games: [aGame({ status: 'completed' })] }));
  await tap('Games');
  await openRow();
  await tap('Start review');
  for (const question of QUESTIONS.slice(1)) await rate(question, '4');
  await tap('Save');
  expect(screen.getByText('Rate this from 1 to 5.')).toBeOnTheScreen();
  expect(stored().reviews).toEqual([]);
  await rate(QUESTIONS[0], '1');
  await tap('Save');
  expect(screen.getByText('Rated 3.5 of 5')).toBeOnTheScreen();
  expect(
    stored()
      .reviews[0].answers.map(({ scope }) => scope)
      .join(),
  ).toBe('position,position,position,crew,crew,crew');
});

test('acceptance 8: a scheduled game cannot be reviewed', async () => {
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  expect(button('Start review')).toBeDisabled();
  expect(screen.getByText('Complete the game first')).toBeOnTheScreen();
});

test('a review keeps its questions after the game’s sport changes', async () => {
  const game = aGame({ status: 'completed' });
  await launch(recordsWith({ games: [game], reviews: [aReview(game)] }));
  await tap('Games');
  await openRow();
  await tap('Edit', 'Wrestling', 'Save', 'Back', 'Back', 'Performance');
  expect(screen.getByText('Soccer · 1 review')).toBeOnTheScreen();
  await tap(/Jefferson/, 'Edit');
  await rate(QUESTIONS[5], '5');
  await tap('Save');
  expect(stored().reviews).toMatchObject([
    { sport: 'soccer', answers: QUESTIONS.map(({ text }) => ({ text })) },
  ]);
  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
});
