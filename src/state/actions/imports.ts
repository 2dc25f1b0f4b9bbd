import { withImport, type ImportPlan } from '@/domain/changes/imports';
import { amend, upsert, without } from '@/domain/changes/lists';
import type { Feed, SportCode } from '@/domain/records';
import { newId } from '@/shared/services/ids';
import { changeRecords, currentRecords } from '../recordsStore';
import { changeWithUndo } from '../undo';

export const importGames = (plan: ImportPlan, message: string) =>
  changeWithUndo(message, (records) => withImport(records, plan, newId, new Date()));

/** An address pasted twice stays one feed. */
export function saveFeed(url: string, sport: SportCode): Feed {
  const saved = currentRecords().feeds.find((feed) => feed.url === url);
  const feed = { id: newId(), lastFetchedAt: null, lastError: null, ...saved, url, sport };
  changeRecords((records) => ({ ...records, feeds: upsert(records.feeds, feed) }));
  return feed;
}

const amendFeed = (id: string, changes: Partial<Feed>) =>
  changeRecords((records) => ({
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

export const removeFeed = (id: string) =>
  changeWithUndo('Feed removed', (records) => ({
    ...records,
    feeds: without(records.feeds, (feed) => feed.id === id),
  }));
