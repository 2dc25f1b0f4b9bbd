import { button, launch, openRow, pickDate, screen, stored, tap, type } from '@testing/phone';
import { aCrewMember, aGame, daysFromNow, recordsWith } from '@testing/records';

async function addAnotherTo(game) {
  await launch(recordsWith({ games: [game] }));
  await tap('Games');
  await openRow();
  await tap('Add another');
}

test('a chip offers the fee of the latest game with that payer, sport and level', async () => {
  const varsity = { payer: 'St. Mary’s', assignmentLevel: 'Varsity' };
  const games = [
    aGame({ ...varsity, fee: 7500, startAt: daysFromNow(-9) }),
    aGame({ ...varsity, fee: 7000, startAt: daysFromNow(-300) }),
    aGame({ ...varsity, fee: 0, startAt: daysFromNow(-5) }),
    aGame({ ...varsity, fee: 9000, startAt: daysFromNow(-2), sport: 'football' }),
    aGame({ ...varsity, fee: 5500, startAt: daysFromNow(-2), assignmentLevel: 'JV' }),
    aGame({ ...varsity, fee: 4000, startAt: daysFromNow(-2), payer: 'Metro' }),
  ];
  await launch(recordsWith({ games }));
  await tap('Add game', 'Soccer');
  expect(screen.queryByText(/^Last used/)).toBeNull();
  type('Paid by', 'st marys');
  type('Level', 'jv');
  expect(button('$55.00')).toBeOnTheScreen();
  type('Level', 'Varsity');
  expect(screen.getByLabelText('Fee')).toHaveDisplayValue('');
  await tap('$75.00', 'Save');
  expect(stored().games.at(-1).fee).toBe(7500);
});

test('Add another keeps Completed for a game that has started', async () => {
  await addAnotherTo(aGame({ status: 'completed', startAt: daysFromNow(-1) }));
  await tap('Save');
  expect(stored().games[1]).toMatchObject({ status: 'completed', countsTowardFree: true });
});

test('moved to a day ahead it is scheduled again, unless the status was chosen by hand', async () => {
  await addAnotherTo(aGame({ status: 'completed', startAt: daysFromNow(-1) }));
  await pickDate(new Date(daysFromNow(7)));
  expect(button('Scheduled')).toBeSelected();
  await tap('Canceled');
  await pickDate(new Date(daysFromNow(-7)));
  expect(button('Canceled')).toBeSelected();
});

test('a crew member added from the editor is on the game, however many there are', async () => {
  const partner = aCrewMember();
  await launch(recordsWith({ crew: [partner] }));
  await tap('Add game', /^Crew:/, 'Partner A', 'Done', 'Add crew member', 'Cancel', 'Add crew member');
  type('Name', 'Partner B');
  await tap('Save');
  expect(screen.queryByText('Undo')).toBeNull();
  await tap('Save');
  expect(stored().games[0].crewIds).toEqual([partner.id, stored().crew[1].id]);
});

test('Notes does not scroll by itself, which would keep iOS from lifting it above the keyboard', async () => {
  await launch(recordsWith());
  await tap('Add game');
  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
});
