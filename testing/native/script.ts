// Short ways to write steps.
import type { Tap } from '../tour';
import type { Act, Step } from './steps';
import type { Target } from './views';

const targetOf = (name: Tap): Target => (name instanceof RegExp ? { pattern: name.source } : name);

export const tap = (name: Tap): Act => ['tap', targetOf(name)];
export const taps = (...names: Tap[]) => names.map(tap);
export const see = (text: string | RegExp): Step => ['see', targetOf(text)];
