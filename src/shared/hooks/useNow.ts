import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/domain/calendar';

/** The time to the minute, for a screen that must notice a game starting. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(clock);
  }, []);
  return now;
}
