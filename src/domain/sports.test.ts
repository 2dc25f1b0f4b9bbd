import { SPORT_CODES } from './records';
import { sportOf } from './sports';

test.each(SPORT_CODES)('%s has its own positions and three questions of each scope', (code) => {
  const { positions, questions, ...sport } = sportOf(code);
  expect(sport.code).toBe(code);
  expect(positions.length).toBeGreaterThan(1);
  expect(positions.every(({ id }) => id.startsWith(`${code}_`))).toBe(true);
  expect(questions.map(({ scope }) => scope)).toEqual([
    'position',
    'position',
    'position',
    'crew',
    'crew',
    'crew',
  ]);
});

test('no id or question appears twice', () => {
  const all = SPORT_CODES.map(sportOf).flatMap(({ positions, questions }) => [
    ...positions.map(({ id }) => id),
    ...questions.flatMap(({ id, text }) => [id, text]),
  ]);
  expect(new Set(all).size).toBe(all.length);
});
