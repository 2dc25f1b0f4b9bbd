// React Native's Networking module, which XMLHttpRequest and so axios use. Nothing leaves the process.
import { later } from './eventLoop';
import { job, onAndroid, quiet } from './world';

declare const __rctDeviceEventEmitter: { emit(event: string, values: unknown[]): void };

const send = (event: string, ...values: unknown[]) =>
  later(() => __rctDeviceEventEmitter.emit(event, values));

function answer(id: number, url: string, responseType: string) {
  const text = job.feeds[url];
  if (text === undefined) return send('didCompleteNetworkResponse', id, 'Unable to resolve host', false);
  const bytes = unescape(encodeURIComponent(text));
  send('didReceiveNetworkResponse', id, 200, { 'Content-Type': 'text/calendar' }, url);
  send('didReceiveNetworkDataProgress', id, bytes.length, bytes.length);
  send('didReceiveNetworkData', id, responseType === 'base64' ? btoa(bytes) : text);
  send('didCompleteNetworkResponse', id, null, false);
}

let lastId = 0;

const android = (_method: string, url: string, id: number, _headers: unknown, _body: unknown, type: string) =>
  answer(id, url, type);

function ios({ url, responseType }: { url: string; responseType: string }, started: (id: number) => void) {
  const id = ++lastId;
  later(() => started(id));
  answer(id, url, responseType);
}

export const Networking = quiet({ sendRequest: onAndroid ? android : ios });
