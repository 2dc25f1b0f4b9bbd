import { serveFeeds } from '@testing/feedServer';
import { Refusal } from '@/domain/refusal';
import { addressToFetch, feedHost } from '../utils/feedAddress';
import { fetchFeed } from './fetchFeed';

let server: Awaited<ReturnType<typeof serveFeeds>>;
beforeAll(async () => void (server = await serveFeeds()));
afterAll(() => server.stop());
afterEach(() => jest.useRealTimers());

const fetched = (path: string, onProgress = () => {}) =>
  fetchFeed(`${server.url}${path}?token=secret`, new AbortController(), onProgress);

test('a good feed gives its events', async () => {
  const { rows } = await fetched('/good');
  expect(rows.map(({ location }) => location)).toEqual(['Field 3', 'Peña Park', 'Riverside']);
});

test('an invalid byte costs no game', async () => {
  const { rows, warning } = await fetched('/damaged');
  expect(warning).toBeUndefined();
  expect(rows.map(({ awayTeam }) => awayTeam)).toEqual(
    Array.from({ length: 100 }, (_, index) => `Visitors ${index % 17}`),
  );
});

test.each([
  ['/missing', 'Feed unreachable'],
  ['/html', 'Not a calendar file'],
  ['/oversized', 'This feed is larger than the limit of 5 MB.'],
])('%s is refused without its address', (path, message) =>
  expect(fetched(path)).rejects.toStrictEqual(new Refusal(message)),
);

test('a feed that drips is given up after 15 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'clearInterval'] });
  const request = new AbortController();
  let outcome;
  await new Promise((firstBytes) => (outcome = fetchFeed(`${server.url}/slow`, request, firstBytes)));
  jest.advanceTimersByTime(14_999);
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  await expect(outcome).rejects.toThrow('Feed unreachable');
});

test.each([
  ['webcal://league.example/a.ics?key=1', 'https://league.example/a.ics?key=1'],
  ['HTTP://league.example/a.ics', 'https://league.example/a.ics'],
  ['http://127.0.0.1:8000/a.ics', 'http://127.0.0.1:8000/a.ics'],
  ['http://localhost.league.example/a.ics', 'https://localhost.league.example/a.ics'],
  ['http://localhost@league.example/a.ics', 'https://localhost@league.example/a.ics'],
])('%s is fetched as %s', (pasted, address) => expect(addressToFetch(pasted)).toBe(address));

test.each(['ftp://league.example/a.ics', 'file:///a.ics', 'league.example', 'https://'])(
  '%s is refused',
  (pasted) => expect(() => addressToFetch(pasted)).toThrow(/starts with https/),
);

test('only the host of an address is shown', () =>
  expect(feedHost('https://pat:secret@League.example:8443/secret.ics?key=secret')).toBe('league.example'));
