import { standingOf, type GameBalance, type Standing } from '@/domain/balances';
import type { Tone } from '../../styles/theme';

const LOOKS: Record<Standing, { word: string; tone: Tone; figure?: 'balance' | 'over' }> = {
  owed: { word: 'Owed', tone: 'yellow', figure: 'balance' },
  upcoming: { word: 'Upcoming', tone: 'muted', figure: 'balance' },
  overpaid: { word: 'Overpaid', tone: 'cyan', figure: 'over' },
  paid: { word: 'Paid', tone: 'green' },
  writtenOff: { word: 'Written off', tone: 'muted' },
  notOwed: { word: 'Not owed', tone: 'muted' },
  volunteer: { word: 'Volunteer', tone: 'muted' },
  noFee: { word: 'No fee yet', tone: 'muted' },
};

/** The word and colour for a game's money, and the amount that goes with the word, if any. */
export function describeStanding(gameBalance: GameBalance) {
  const { word, tone, figure } = LOOKS[standingOf(gameBalance)];
  return { word, tone, cents: figure && gameBalance[figure] };
}
