// What a user can do to the app, as steps that Node writes down and the engine carries out.
import { pass, realNow } from './standIns/eventLoop';
import { emit } from './standIns/fabric';
import { dialogs, job, onAndroid, outcome } from './standIns/world';
import { controlIn, find, isInput, isText, query, textOf, viewsInFront, type Target } from './views';

const PAUSE_MS = 1000;
const ROOT_KEY = 'officiating:root';
const DEEPEST_STACK = 10;

let edits = 0;

function opened<Kind extends keyof typeof dialogs>(kind: Kind) {
  const dialog = dialogs[kind];
  if (!dialog) throw new Error(`No ${kind} dialog is open.`);
  delete dialogs[kind];
  return dialog;
}

function wheel() {
  const view = viewsInFront().find(({ family }) => family.name === 'RNDateTimePicker');
  if (!view) throw new Error('No picker is open.');
  return {
    shown: Number(view.props.date),
    pick: (timestamp: number) => emit(view, 'topChange', { timestamp }),
  };
}

/** A phone's picker knows the zone's history, as Intl does and Hermes's Date does not. */
function minuteOfDay(moment: number) {
  const clock = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: 'numeric', hour12: false });
  const [hour = NaN, minute = NaN] = clock.format(moment).split(':').map(Number);
  return (hour % 24) * 60 + minute;
}

/** Each finds what it acts on, and returns the act itself, so that a timing leaves the search out. */
const ACTS = {
  tap(target: Target) {
    const view = controlIn(find(target));
    const touch = { identifier: 0, target: view.family.tag, pageX: 1, pageY: 1, timestamp: Date.now() };
    return () => {
      emit(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
      emit(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    };
  },
  focus(label: Target) {
    const view = find(label, isInput);
    return () => emit(view, 'topFocus');
  },
  type(label: Target, text: string) {
    const view = find(label, isInput);
    return () => emit(view, 'topChange', { text, eventCount: ++edits });
  },
  /** Sets the open time picker, which keeps the day that it was given. */
  pickTime(hour: number, minute: number) {
    const { shown, pick } = onAndroid ? opened('moment') : wheel();
    return () => pick(shown + (hour * 60 + minute - minuteOfDay(shown)) * 60_000);
  },
  pickDate(year: number, month: number, day: number) {
    const { shown, pick } = onAndroid ? opened('moment') : wheel();
    return () => pick(new Date(shown).setFullYear(year, month - 1, day));
  },
  pickFile: (text: string) => () => opened('file')(text),
  answerAlert: (button: string) => () => opened('alert')(button),
};

const CHECKS = {
  see: (text: Target) => void find(text, isText),
  read(testId: string, expected: string) {
    const text = textOf(find({ testId }));
    if (text !== expected) throw new Error(`It reads "${text}".`);
  },
  async goHome() {
    for (let depth = 0; depth < DEEPEST_STACK && !query({ testId: 'home-earned' }); depth++) {
      await perform(['tap', ['Discard', 'Close'].find((name) => query(name)) ?? 'Back']);
    }
    find({ testId: 'home-earned' });
  },
  /** All the JavaScript that an act sets off, up to the first wait on a timer. */
  async time(name: string, act: Act, until?: 'stored') {
    const root = job.device.storage[ROOT_KEY];
    const start = prepare(act);
    // Or whichever act comes next would pay for the garbage of those before it.
    globalThis.gc?.();
    const startedAt = realNow();
    start();
    await pass(0);
    outcome.milliseconds[name] = realNow() - startedAt;
    if (until && job.device.storage[ROOT_KEY] === root) throw new Error('Nothing was stored.');
    await pass(PAUSE_MS);
  },
};

type Calls<Table extends Record<string, (...values: never[]) => unknown>> = {
  [Name in keyof Table]: [Name, ...Parameters<Table[Name]>];
}[keyof Table];

export type Act = Calls<typeof ACTS>;
export type Step = Act | Calls<typeof CHECKS>;

const prepare = ([name, ...values]: Act): (() => void) => Reflect.apply(ACTS[name], undefined, values);
const isAct = (step: Step): step is Act => step[0] in ACTS;

export async function perform(step: Step): Promise<void> {
  if (!isAct(step)) return Reflect.apply(CHECKS[step[0]], undefined, step.slice(1));
  prepare(step)();
  await pass(PAUSE_MS);
}
