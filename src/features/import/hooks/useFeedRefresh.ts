import { useEffect, useState } from 'react';
import type { Feed } from '@/domain/records';
import { reasonFor } from '@/domain/refusal';
import { showToast } from '@/shared/components/feedback/toastStore';
import { noteFeedError, noteFeedFetched } from '@/state/actions/imports';
import { importReaders } from '../services/importReaders';
import type { Reading } from '../types';
import { addressToFetch } from '../utils/feedAddress';

async function fetchReading(url: string, request: AbortController, onProgress: (bytes: number) => void) {
  try {
    const { fetchFeed } = await importReaders.load();
    return { reading: await fetchFeed(addressToFetch(url), request, onProgress) };
  } catch (error) {
    return { problem: reasonFor(error, 'Feed unreachable') };
  }
}

interface Job {
  feed: Feed;
  onRead: (reading: Reading) => void;
}

/** One fetch at a time. Stopping it, starting another or leaving the screen drops its result. */
export function useFeedRefresh() {
  const [job, setJob] = useState<Job>();
  const [bytes, setBytes] = useState(0);

  useEffect(() => {
    if (!job) return;
    const request = new AbortController();
    let wanted = true;
    void fetchReading(job.feed.url, request, setBytes).then(({ reading, problem }) => {
      if (!wanted) return;
      setJob(undefined);
      if (reading) {
        noteFeedFetched(job.feed.id);
        job.onRead(reading);
      } else {
        noteFeedError(job.feed.id, problem);
        showToast(problem);
      }
    });
    return () => {
      wanted = false;
      request.abort();
    };
  }, [job]);

  return {
    fetching: job && { feedId: job.feed.id, bytes },
    start(next: Job) {
      setBytes(0);
      setJob(next);
    },
    stop: () => setJob(undefined),
  };
}
