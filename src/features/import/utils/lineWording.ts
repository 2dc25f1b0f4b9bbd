import type { ImportPlan, Update } from '@/domain/changes/imports';
import { groupsOf } from '@/domain/groups';
import type { Game } from '@/domain/records';
import { wasPlayed } from '@/domain/status';
import { sumOf } from '@/domain/sums';
import { joinWithDots, pluralize, STATUS_NAMES } from '@/domain/wording';
import { formatTime, formatWeekdayAndDay } from '@/shared/utils/formatDate';
import type { MoneyFormat } from '@/shared/utils/moneyFormat';
import type { RowMoney } from '../types';
import { TEXT_FIELDS } from './gameChanges';
import type { PreviewLine } from './preview';

export function dayAndTime(instant: string): string {
  const moment = new Date(instant);
  return `${formatWeekdayAndDay(moment)}, ${formatTime(moment)}`;
}

function doubtAbout(stored: Game, { fields }: Update) {
  if (wasPlayed(stored.status)) return `Changed, but the game is ${stored.status}. Tick to update it.`;
  if (stored.status === 'canceled' && fields.status)
    return 'Back on. Tick to schedule it, which removes any cancellation fee.';
  return 'This may be a game that moved. Tick to move it.';
}

/** Why a line is not simply a new game. */
export function reasonOf({ row, standing, stored, update }: PreviewLine): string | undefined {
  if (standing === 'waiting') return 'Left for the next import';
  if (standing === 'deleted') return 'Imported before, then deleted';
  if (!stored) return row.objection;
  if (!update) return joinWithDots('Duplicate', row.objection);
  if (standing === 'changed') return (row.calledOff && update.fields.status && row.objection) || 'Changed';
  return row.objection ?? doubtAbout(stored, update);
}

/** Old and new, for each thing that an update changes. */
export function differences(stored: Game, { fields, payment }: Update, money: MoneyFormat): string[] {
  const { startAt, status, fee } = fields;
  const texts = TEXT_FIELDS.map(
    (field) => fields[field] && `${stored[field] || 'Not set'} → ${fields[field]}`,
  );
  return [
    startAt && `${dayAndTime(stored.startAt)} → ${dayAndTime(startAt)}`,
    ...texts,
    status && `${STATUS_NAMES[stored.status]} → ${STATUS_NAMES[status]}`,
    fee && `No fee → ${money(fee)}`,
    payment && `Adds a payment of ${money(payment.amount)}`,
  ].flatMap((line) => line || []);
}

export const moneyLine = ({ status, fee, payment, payer }: RowMoney, money: MoneyFormat) =>
  joinWithDots(
    STATUS_NAMES[status],
    fee > 0 ? money(fee) : 'No fee',
    payment && `${money(payment.amount)} paid`,
    payer,
  );

function countsOf({ additions, updates }: ImportPlan) {
  const canceled = updates.filter(({ fields }) => fields.status === 'canceled').length;
  return { added: additions.length, updated: updates.length - canceled, canceled };
}

/** "Add 2, update 1, cancel 1". */
export function intentOf(plan: ImportPlan): string {
  const { added, updated, canceled } = countsOf(plan);
  const parts = [added && `add ${added}`, updated && `update ${updated}`, canceled && `cancel ${canceled}`];
  const text = parts.filter(Boolean).join(', ') || 'nothing to import';
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function previewSummary(plan: ImportPlan, unticked: PreviewLine[]): string {
  const byStanding = groupsOf(unticked, ({ standing }) => standing);
  function tally(standings: PreviewLine['standing'][], one: string, many = one) {
    const count = sumOf(standings, (standing) => byStanding.get(standing)?.length ?? 0);
    return count > 0 && pluralize(count, one, many);
  }
  return joinWithDots(
    intentOf(plan),
    tally(['duplicate'], 'duplicate', 'duplicates'),
    tally(['questioned', 'doubtful', 'deleted'], 'to check'),
    tally(['unreadable'], 'unreadable'),
  );
}

export function outcomeOf(plan: ImportPlan, left: number): string {
  const { added, updated, canceled } = countsOf(plan);
  return joinWithDots(
    added > 0 && `${pluralize(added, 'game')} imported`,
    updated > 0 && `${pluralize(updated, 'game')} updated`,
    canceled > 0 && `${pluralize(canceled, 'game')} canceled`,
    left > 0 && `${left} left for the next import`,
  );
}

const NAMED = 5;

/** The first few, and how many more. */
export const shortList = (items: string[]) =>
  items.slice(0, NAMED).join(', ') + (items.length > NAMED ? ` and ${items.length - NAMED} more` : '');
