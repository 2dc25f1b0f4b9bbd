import { launch, openRow, screen, stored, tap, type } from '@testing/phone';
import { aCrewMember, aGame, daysFromNow, recordsWith } from '@testing/records';

test.each([
  ['312 555 0142', { phoneText: '(312) 555-0142', phoneE164: '+13125550142' }],
  ['+442079460018', { phoneText: '+44 20 7946 0018', phoneE164: '+442079460018' }],
  ['\u202D(312) 555-0142\u202C', { phoneText: '(312) 555-0142', phoneE164: '+13125550142' }],
  ['\u2066+1\u00A0312\u202F555\u20110142\u2069', { phoneText: '(312) 555-0142', phoneE164: '+13125550142' }],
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

test('undoing a new member from their own screen goes back to Crew', async () => {
  await launch(recordsWith());
  await tap('Crew', 'Add crew member');
  type('Name', 'Partner A');
  await tap('Save', /Partner A/, 'Undo');
  expect(screen.getByRole('heading', { name: 'Crew' })).toBeOnTheScreen();
  expect(stored().crew).toEqual([]);
});

test('only played games count as games together', async () => {
  const member = aCrewMember();
  const games = [
    ['completed', -9],
    ['suspended', -8],
    ['canceled', -7],
    ['postponed', -6],
    ['scheduled', 5],
    ['scheduled', 6],
  ].map(([status, days]) => aGame({ status, startAt: daysFromNow(days), crewIds: [member.id] }));
  await launch(recordsWith({ games, crew: [member] }));
  await tap('Crew', /Partner A/);
  expect(screen.root).toHaveTextContent(/Not played yet3.*Games together2/);
  expect(screen.getAllByTestId('game-row')).toHaveLength(5);
  await tap('Delete crew member');
  expect(screen.getByText(/removed from 6 games/)).toBeOnTheScreen();
});
