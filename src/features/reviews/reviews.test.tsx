import { within } from '@testing-library/react-native';
import { button, launch, openRow, press, screen, stored, tap, type } from '@testing/phone';
import { aGame, aReview, recordsWith } from '@testing/records';
import { localMoment } from '@/domain/calendar';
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

test('a review under the wrong sport is deleted, brought back by Undo, and started afresh', async () => {
  const game = aGame({ status: 'completed', sport: 'wrestling' });
  const review = aReview({ ...game, sport: 'soccer' });
  await launch(recordsWith({ games: [game], reviews: [review] }));
  await tap('Games');
  await openRow();
  await tap('Open review');
  expect(screen.getByText(/These are the Soccer questions/)).toBeOnTheScreen();
  await tap('Delete review', 'Delete');
  expect(stored()).toMatchObject({ games: [game], reviews: [] });
  await tap('Undo');
  expect(stored().reviews).toEqual([review]);
  await tap('Open review', 'Delete review', 'Delete', 'Start review');
  expect(screen.getByText(sportOf('wrestling').questions[0].text)).toBeOnTheScreen();
});

test('the Undo of a completion ends when its review opens, and a comment takes several lines', async () => {
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  await tap('Change status', /The fee is earned/);
  expect(button('Undo')).toBeOnTheScreen();
  await tap('Start review');
  expect(screen.queryByText('Undo')).toBeNull();
  for (const question of QUESTIONS) await rate(question, '4');
  expect(screen.getByLabelText('Comment on question 1')).toHaveProp('multiline', true);
  type('Comment on question 1', 'Late to the line.\nBetter after the break.');
  await tap('Save');
  expect(stored().reviews[0].answers[0].comment).toBe('Late to the line.\nBetter after the break.');
});

const reviewedOn = (...occasions) => {
  const games = occasions.map(([date, time, location = '']) =>
    aGame({
      status: 'completed',
      homeTeam: '',
      awayTeam: '',
      location,
      startAt: localMoment(date, time).toISOString(),
    }),
  );
  return recordsWith({ games, reviews: games.map((game) => aReview(game)) });
};

test('past reviews of one day differ by time and place, and are found by either or by date', async () => {
  await launch(
    reviewedOn(
      ['2024-11-14', '09:00', 'Field 3'],
      ['2024-11-14', '15:00', 'Field 1'],
      ['2024-12-07', '09:00'],
    ),
  );
  await tap('Performance');
  const rowsFor = (search) => {
    type('Search', search);
    return screen.queryAllByText(/^Soccer · .*M/).map(({ props }) => props.children.replace(/\s/g, ' '));
  };
  expect(rowsFor('Field 3')).toEqual(['Soccer · Nov 14, 2024 · 9:00 AM · Field 3']);
  expect(rowsFor('3:00 pm')).toEqual(['Soccer · Nov 14, 2024 · 3:00 PM · Field 1']);
  expect(rowsFor('dec 7')).toEqual(['Soccer · Dec 7, 2024 · 9:00 AM']);
  expect(rowsFor('Quill')).toEqual([]);
  expect(screen.getByText('Nothing matches.')).toBeOnTheScreen();
});

test.each([
  [2, ['1 Jan', '2 Jan']],
  [30, ['Jan 2024', 'Mar 2024']],
])('the chart of %i reviews has dates under it', async (count, labels) => {
  const dayOf = (index) => `2024-0${1 + Math.floor(index / 10)}-${1 + (index % 10)}`;
  await launch(reviewedOn(...Array.from({ length: count }, (_, index) => [dayOf(index)])));
  await tap('Performance');
  for (const label of labels) expect(screen.getByText(label)).toBeOnTheScreen();
});
