import { useEffect, useEffectEvent, useState } from 'react';
import type { Feed } from '@/domain/records';
import { reasonFor } from '@/domain/refusal';
import { showToast } from '@/shared/components/feedback/toastStore';
import { noteFeedError, saveFetchedFeed } from '@/state/actions/imports';
import { fetchFeed } from '../readers/fetchFeed';
import type { Opened } from '../services/openFile';
import { addressToFetch } from '../utils/feedAddress';

async function fetchReading(url: string, request: AbortController, onProgress: (bytes: number) => void) {
  try {
    return { reading: await fetchFeed(addressToFetch(url), request, onProgress) };
  } catch (error) {
    return { problem: reasonFor(error, 'Feed unreachable') };
  }
}

type Job = Pick<Feed, 'url' | 'sport'>;

/** One fetch at a time. Stopping it, starting another or leaving the screen drops its result. */
export function useFeedRefresh(onOpened: (opened: Opened) => void) {
  const [job, setJob] = useState<Job>();
  const [bytes, setBytes] = useState(0);
  const [failure, setFailure] = useState<{ url: string; problem: string }>();
  const open = useEffectEvent(onOpened);

  useEffect(() => {
    if (!job) return;
    const { url, sport } = job;
    const request = new AbortController();
    let wanted = true;
    void fetchReading(url, request, setBytes).then(({ reading, problem }) => {
      if (!wanted) return;
      setJob(undefined);
      if (reading) return open({ feed: saveFetchedFeed(url, sport), reading });
      noteFeedError(url, problem);
      setFailure({ url, problem });
      showToast(problem);
    });
    return () => {
      wanted = false;
      request.abort();
    };
  }, [job]);

  return {
    fetching: job && { url: job.url, bytes },
    failure,
    start({ url, sport }: Job) {
      setBytes(0);
      setJob({ url, sport });
    },
    stop: () => setJob(undefined),
  };
}
