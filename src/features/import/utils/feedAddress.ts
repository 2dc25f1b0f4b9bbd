import { Refusal } from '@/domain/refusal';

const ADDRESS =
  /^(https?|webcals?):\/\/((?:[^\s/?#\\]*@)?([^\s/?#\\@:[]+|\[[\da-f:]+\])(?::\d+)?(?:[/?#].*)?)$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

export const ADDRESS_RULE = 'Paste the whole address. It starts with https://, http:// or webcal://.';

export const isFeedAddress = (text: string) => ADDRESS.test(text);

/** The rest of an address is a secret: it opens the user's schedule to anyone. */
export const feedHost = (url: string) => ADDRESS.exec(url)?.[3]?.toLowerCase() ?? 'Calendar feed';

/** Encrypted, unless it never leaves the device. */
export function addressToFetch(url: string): string {
  const [, scheme = '', rest, host = ''] = ADDRESS.exec(url) ?? [];
  if (!rest) throw new Refusal(ADDRESS_RULE);
  return `${scheme.toLowerCase() === 'http' && LOOPBACK.test(host) ? 'http' : 'https'}://${rest}`;
}
