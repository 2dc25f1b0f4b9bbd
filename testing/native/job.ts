// What passes between Node and the engine that runs a bundle, as JSON.
import type { Step } from './steps';

export type Platform = 'ios' | 'android';

/** What outlives a run of the app. */
export interface Device {
  storage: Record<string, string>;
  /** Texts by URI. */
  files: Record<string, string>;
}

export interface Job {
  platform: Platform;
  device: Device;
  timeZone?: string;
  /** What each address answers. Any other is unreachable. */
  feeds: Record<string, string>;
  steps: Step[];
}

export interface Outcome {
  device: Device;
  /** Whatever the app logged as a warning or an error, and the step that failed. */
  errors: string[];
  /** The text of each message or file that went to the share sheet. */
  shared: string[];
  milliseconds: Record<string, number>;
}
