import type * as phone from './uncached';

// A Cache-Control header would need a CORS preflight, which few feeds answer.
export const UNCACHED: typeof phone.UNCACHED = { adapter: 'fetch', fetchOptions: { cache: 'no-store' } };
