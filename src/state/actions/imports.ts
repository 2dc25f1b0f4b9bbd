import { withImport, type ImportPlan } from '@/domain/changes/imports';
import { amend, upsert } from '@/domain/changes/lists';
import type { Feed, SportCode } from '@/domain/records';
import { newId } from '@/shared/services/ids';
import { commit } from '../commit';
import { keepSafetyCopySoon } from '../persistence/storage';
import { currentRecords } from '../recordsStore';

export const importGames = (plan: ImportPlan, message: string) =>
  commit((records) => withImport(records, plan, newId, new Date()), {
    message,
    onApplied: keepSafetyCopySoon,
  });

/** An address pasted twice stays one feed. */
export function saveFeed(url: string, sport: SportCode): Feed {
  const saved = currentRecords().feeds.find((feed) => feed.url === url);
  const feed = { id: newId(), lastFetchedAt: null, lastError: null, importedUids: [], ...saved, url, sport };
  commit((records) => ({ ...records, feeds: upsert(records.feeds, [feed]) }));
  return feed;
}

const amendFeed = (id: string, changes: Partial<Feed>) =>
  commit((records) => ({
    ...records,
    feeds: amend(
      records.feeds,
      (feed) => feed.id === id,
      (feed) => ({ ...feed, ...changes }),
    ),
  }));

export const noteFeedFetched = (id: string) =>
  amendFeed(id, { lastFetchedAt: new Date().toISOString(), lastError: null });

export const noteFeedError = (id: string, lastError: string) => amendFeed(id, { lastError });
