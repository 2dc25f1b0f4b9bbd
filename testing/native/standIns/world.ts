// The state of the pretend phone. This folder runs inside the engine, ahead of the app's bundle.
import type { Job, Outcome } from '../job';

declare const JOB_JSON: string;

export const job: Job = JSON.parse(JOB_JSON);
export const onAndroid = job.platform === 'android';
export const outcome: Outcome = { device: job.device, errors: [], shared: [], milliseconds: {} };

export const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** The system's own dialogs that the app has opened, each waiting for a step to answer it. */
export const dialogs: {
  alert?: (button: string) => void;
  file?: (text: string) => void;
  moment?: { shown: number; pick: (timestamp: number) => void };
} = {};

const LINES_KEPT = 6;

export function reportError(error: unknown) {
  const text = String(error instanceof Error ? error.stack : error);
  outcome.errors.push(text.split('\n', LINES_KEPT).join('\n'));
}

/** A module whose other methods do nothing, as a keyboard or a status bar does here. */
export const quiet = (members: object = {}) =>
  new Proxy(members, { get: (own, name) => (name in own ? Reflect.get(own, name) : () => undefined) });
