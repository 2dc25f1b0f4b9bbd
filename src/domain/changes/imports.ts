import { MAX_IMPORT_ROWS, MAX_LINE_LENGTH } from '../limits';
import type { Feed, Game, Payment, Records } from '../records';
import { Refusal } from '../refusal';
import { blankGame } from './games';
import { amend } from './lists';

export type ImportedPayment = Pick<Payment, 'amount' | 'paidOn' | 'method' | 'note'>;

export interface Addition {
  fields: Partial<Game> & Pick<Game, 'sport' | 'startAt'>;
  payment?: ImportedPayment;
}

export interface Update {
  id: string;
  fields: Partial<Game>;
  payment?: ImportedPayment;
}

export interface ImportPlan {
  /** Left out for a file. */
  feedId?: string;
  additions: Addition[];
  updates: Update[];
  /** Updates that only tie a game to its row, and change nothing that the official sees. */
  ties: Update[];
}

export const OVER_THE_CAP = `One import takes at most ${MAX_IMPORT_ROWS} games.`;

// A feed is one stored record, which must stay far below what Android can read back.
const REMEMBERED_UIDS = 3000;

/** A UID that a game gave up is forgotten, or its next holder would look like a deleted game. */
function withUids(feed: Feed, brought: Game[], replaced: Game[]): Feed {
  const uids = new Set(feed.importedUids);
  for (const { externalUid } of replaced) uids.delete(externalUid ?? '');
  for (const { externalUid } of brought)
    if (externalUid && externalUid.length <= MAX_LINE_LENGTH) uids.add(externalUid);
  return { ...feed, importedUids: [...uids].slice(-REMEMBERED_UIDS) };
}

export function withImport(records: Records, plan: ImportPlan, newId: () => string, now: Date): Records {
  const { feedId, additions, updates, ties } = plan;
  if (additions.length + updates.length > MAX_IMPORT_ROWS) throw new Refusal(OVER_THE_CAP);
  if (additions.length + updates.length + ties.length === 0) return records;

  const payments: Payment[] = [];
  function paidFor(game: Game, payment: ImportedPayment | undefined) {
    if (payment) payments.push({ ...payment, id: newId(), gameId: game.id, batchId: null });
    return game;
  }

  const updateOf = new Map([...ties, ...updates].map((update) => [update.id, update]));
  const kept = records.games.map((game) => {
    const update = updateOf.get(game.id);
    return update ? paidFor({ ...game, ...update.fields }, update.payment) : game;
  });
  const source = feedId ? 'feed' : 'file';
  const added = additions.map(({ fields, payment }) =>
    paidFor({ ...blankGame(newId(), fields.sport, fields.startAt, now), ...fields, source }, payment),
  );

  const isTied = ({ id }: Game) => !!updateOf.get(id)?.fields.externalUid;
  return {
    ...records,
    games: [...kept, ...added],
    payments: payments.length > 0 ? [...records.payments, ...payments] : records.payments,
    feeds: amend(
      records.feeds,
      ({ id }) => id === feedId,
      (feed) => withUids(feed, [...kept.filter(isTied), ...added], records.games.filter(isTied)),
    ),
  };
}
