import type { AxiosRequestConfig } from 'axios';

/** Keeps a feed out of the phone's HTTP cache, which would answer with an old schedule. */
export const UNCACHED: AxiosRequestConfig = {
  headers: {
    'Cache-Control': 'no-cache, no-store',
    // Matches no version. With this header React Native has iOS ignore what it has cached.
    'If-None-Match': '"none"',
  },
};
