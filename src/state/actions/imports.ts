import { withImport, type ImportPlan } from '@/domain/changes/imports';
import { amend, upsert } from '@/domain/changes/lists';
import type { Feed, SportCode } from '@/domain/records';
import { newId } from '@/shared/services/ids';
import { commit } from '../commit';
import { keepSafetyCopySoon } from '../persistence/storage';
import { currentRecords } from '../recordsStore';

/** Gives the ids of the games added. */
export function importGames(plan: ImportPlan, message: string): string[] {
  const countBefore = currentRecords().games.length;
  commit((records) => withImport(records, plan, newId, new Date()), {
    message,
    onApplied: keepSafetyCopySoon,
  });
  return currentRecords()
    .games.slice(countBefore)
    .map(({ id }) => id);
}

/** Needs no confirming: a typed game must follow its row even if nothing is imported today. */
export const tieGames = ({ feedId, ties }: Pick<ImportPlan, 'feedId' | 'ties'>) =>
  commit((records) => withImport(records, { feedId, ties, additions: [], updates: [] }, newId, new Date()));

/** A feed is saved once it has answered. An address pasted twice stays one feed. */
export function saveFetchedFeed(url: string, sport: SportCode): Feed {
  const saved = currentRecords().feeds.find((feed) => feed.url === url);
  const lastFetchedAt = new Date().toISOString();
  const feed = { id: newId(), importedUids: [], ...saved, url, sport, lastFetchedAt, lastError: null };
  commit((records) => ({ ...records, feeds: upsert(records.feeds, [feed]) }));
  return feed;
}

const amendFeed = (url: string, changes: Partial<Feed>) =>
  commit((records) => ({
    ...records,
    feeds: amend(
      records.feeds,
      (feed) => feed.url === url,
      (feed) => ({ ...feed, ...changes }),
    ),
  }));

export const noteFeedError = (url: string, lastError: string) => amendFeed(url, { lastError });

export const setFeedSport = (url: string, sport: SportCode) => amendFeed(url, { sport });
