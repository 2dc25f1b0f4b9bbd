// Timers and React's scheduler, on a clock that moves only when told to. So a run does the same work
// however busy the machine is.
import { reportError } from './world';

type Task = (...values: unknown[]) => unknown;

const FRAME_MS = 16;
const hostTask = setImmediate;
export const realNow = Date.now;
const startedAt = realNow();

const waiting = new Map<number, { at: number; task: Task }>();
let elapsed = 0;
let lastId = 0;
const now = () => elapsed;
const cancel = (id: number) => void waiting.delete(id);

/** Native code answers like this: in a task of its own, never within the call. */
export function later(task: Task, delay = 0, id = ++lastId) {
  waiting.set(id, { at: elapsed + Math.max(0, delay || 0), task });
  return id;
}

export const promised = <Value>(work: () => Value) => new Promise((resume) => later(resume)).then(work);

function every(task: Task, delay: number, id = ++lastId): number {
  const repeat = () => (every(task, delay, id), task());
  return later(repeat, Math.max(delay, 1), id);
}

function scheduleCallback(_priority: number, callback: Task, id = ++lastId): { id: number } {
  function work() {
    const rest = callback(false);
    if (typeof rest === 'function') scheduleCallback(0, rest as Task, id);
  }
  return { id: later(work, 0, id) };
}

/** Runs every task that is due within `ms`, or until `done`. */
export async function pass(ms: number, done = () => false) {
  const end = elapsed + ms;
  for (;;) {
    await new Promise((resume) => hostTask(resume));
    if (done()) return;
    let next;
    for (const entry of waiting) {
      if (!next || entry[1].at < next[1].at) next = entry;
      if (next[1].at <= elapsed) break;
    }
    if (!next || next[1].at > end) break;
    cancel(next[0]);
    elapsed = next[1].at;
    try {
      next[1].task();
    } catch (error) {
      reportError(error);
    }
  }
  elapsed = end;
}

export const queueMicrotask = (task: Task) => void Promise.resolve().then(task).catch(reportError);

Date.now = () => startedAt + elapsed;

Object.assign(globalThis, {
  setTimeout: (task: Task, delay: number, ...values: unknown[]) => later(() => task(...values), delay),
  setInterval: (task: Task, delay: number) => every(task, delay),
  requestAnimationFrame: (task: Task) => later(() => task(elapsed), FRAME_MS),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
  nativePerformanceNow: now,
  nativeRuntimeScheduler: {
    unstable_scheduleCallback: (priority: number, callback: Task) => scheduleCallback(priority, callback),
    unstable_cancelCallback: ({ id }: { id: number }) => cancel(id),
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_shouldYield: () => false,
    unstable_requestPaint: () => undefined,
    unstable_now: now,
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
  },
});
