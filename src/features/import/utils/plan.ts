// From the official's ticks to one change of the records.
import { balancesOf } from '@/domain/balances';
import { withImport, type Addition, type ImportPlan } from '@/domain/changes/imports';
import type { Records, SportCode } from '@/domain/records';
import { totalsOf } from '@/domain/totals';
import { asLastSeen } from './lastSeen';
import { startsTicked, type PreviewLine } from './preview';

export type Choice = 'skip' | 'add' | 'update';

/** To take a line is to update its game, if it changes one, and otherwise to add it. */
export type Tick = 'skip' | 'take' | 'add';

/** The official's own ticks, by the key of the row. */
export type Ticks = ReadonlyMap<number, Tick>;

export function choiceFor(line: PreviewLine, ticks: Ticks): Choice {
  const tick = ticks.get(line.row.key) ?? (startsTicked(line) ? 'take' : 'skip');
  if (tick === 'skip' || line.standing === 'unreadable') return 'skip';
  return tick === 'take' && line.update ? 'update' : 'add';
}

function additionOf({ row }: PreviewLine, sport: SportCode): Addition[] {
  const { startAt, homeTeam, awayTeam, location, assignmentLevel, notes, externalUid } = row;
  if (startAt === null) return [];
  const { payment, ...money } = row.money ?? {};
  const texts = { homeTeam, awayTeam, location, assignmentLevel, notes };
  const lastSeen = asLastSeen({ ...row, startAt });
  return [
    { fields: { ...texts, ...money, startAt, sport: row.sport ?? sport, externalUid, lastSeen }, payment },
  ];
}

export function planFor(lines: PreviewLine[], ticks: Ticks, sport: SportCode, feedId?: string): ImportPlan {
  const plan: ImportPlan = { feedId, additions: [], updates: [], ties: [] };
  for (const line of lines) {
    const choice = choiceFor(line, ticks);
    if (choice === 'add') plan.additions.push(...additionOf(line, sport));
    if (choice === 'update' && line.update) plan.updates.push(line.update);
    if (line.tie) plan.ties.push(line.tie);
  }
  return plan;
}

/** The money of the games that a plan adds or updates, as Money will count it. */
export function totalsOfPlan(plan: ImportPlan, records: Records) {
  const updated = new Set(plan.updates.map(({ id }) => id));
  const touched = { ...records, games: records.games.filter(({ id }) => updated.has(id)) };
  let count = 0;
  const after = withImport(touched, { ...plan, ties: [] }, () => `planned ${count++}`, new Date());
  return { games: after.games.length, ...totalsOf(balancesOf(after)) };
}
