import { launch, openRow, screen, stored, tap, type } from '@testing/phone';
import { aCrewMember, aGame, recordsWith } from '@testing/records';

test.each([
  ['312 555 0142', { phoneText: '(312) 555-0142', phoneE164: '+13125550142' }],
  ['+442079460018', { phoneText: '+44 20 7946 0018', phoneE164: '+442079460018' }],
  ['555-01', { phoneText: '555-01', phoneE164: null }],
])('the phone number %s is saved, and flagged only if invalid', async (typed, phone) => {
  await launch(recordsWith());
  await tap('Crew', 'Add crew member');
  type('Phone', typed);
  await tap('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  type('Name', 'Partner A');
  await tap('Save');
  expect(stored().crew).toMatchObject([phone]);
  expect(screen.queryAllByText(/Not a valid number/)).toHaveLength(phone.phoneE164 ? 0 : 1);
});

test('a member picked for a game lists it, and is taken off it when deleted', async () => {
  await launch(recordsWith({ games: [aGame()], crew: [aCrewMember()] }));
  await openRow();
  await tap('Edit', /^Crew:/, 'Partner A', 'Done', 'Save', 'Back', 'Crew', /Partner A/);
  expect(screen.getByTestId('game-row')).toHaveTextContent(/Jefferson/);
  await tap('Delete crew member');
  expect(screen.getByText(/removed from 1 game/)).toBeOnTheScreen();
  await tap('Delete');
  expect(stored()).toMatchObject({ crew: [], games: [{ crewIds: [] }] });
});
