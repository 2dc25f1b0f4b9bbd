// Goes in front of a release bundle, in any engine: sets up the native side, starts the app as a phone
// does, carries out the job's steps and prints the outcome.
import { pass, realNow } from './standIns/eventLoop';
import { expo } from './standIns/expo';
import { fabric, mountedViews } from './standIns/fabric';
import { completedIntl } from './standIns/intl';
import { turboModules } from './standIns/turboModules';
import { job, outcome, reportError } from './standIns/world';
import { perform } from './steps';
import { query } from './views';

declare const print: (line: string) => void;
declare const RN$AppRegistry: { runApplication(name: string, parameters: object): void };
declare const HermesInternal: { enablePromiseRejectionTracker?(options: object): void };

const WARNING_LEVEL = 2;
const SETTLE_MS = 2000;

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule: () => undefined,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  __nativeComponentRegistry__hasComponent: () => true,
  nativeFabricUIManager: fabric,
  nativeModuleProxy: turboModules,
  nativeLoggingHook: (message: string, level: number) => level >= WARNING_LEVEL && reportError(message),
  expo,
  Intl: completedIntl(globalThis.Intl),
});

// Node ends the process on an unhandled rejection by itself.
HermesInternal.enablePromiseRejectionTracker?.({
  allRejections: true,
  onUnhandled: (_id: number, error: unknown) => reportError(error),
});

async function launch() {
  // Reading the job left garbage that a phone would not have.
  globalThis.gc?.();
  const startedAt = realNow();
  // The bundle follows this script, so it has run by the next line.
  await Promise.resolve();
  RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  let seen = mountedViews();
  const showsTotals = () =>
    seen !== (seen = mountedViews()) && query({ testId: 'home-outstanding' }) !== undefined;
  await pass(SETTLE_MS, showsTotals);
  outcome.milliseconds.launch = realNow() - startedAt;
  await pass(SETTLE_MS);
}

async function run() {
  await launch();
  for (const [index, step] of job.steps.entries()) {
    await perform(step).catch((error: Error) => {
      throw new Error(`Step ${index + 1}, ${JSON.stringify(step).slice(0, 120)}: ${error.message}`);
    });
  }
  await pass(SETTLE_MS);
}

void run()
  .catch(reportError)
  .then(() => print(JSON.stringify(outcome)));
