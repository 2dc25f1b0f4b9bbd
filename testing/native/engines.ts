// Runs an exported release bundle, behind the driver, in Node's vm or in a Hermes VM.
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { buildSync } from 'esbuild';
import type { Job, Outcome, Platform } from './job';

export type Engine = 'Node' | 'Hermes';

export const HERMES_PATH = process.env.HERMES_PATH;
export const ANDROID_BUDGET_MB = 5.4;
export const TIME_ZONE = 'America/Chicago';

const EXPORT_FOLDER = 'dist-native';
const COMPILER_FOLDER =
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? 'linux64-bin';
const COMPILER = `node_modules/hermes-compiler/hermesc/${COMPILER_FOLDER}/hermesc`;
// The app is compiled down to `var`; the driver is not.
const HERMES_SYNTAX = ['-w', '-Xes6-block-scoping'];

// The new context gets only what Hermes has built in. React Native keeps the Promise of an engine that says so.
const IN_NODE_VM = `vm.runInNewContext(
  fs.readFileSync(process.argv[1], 'utf8'),
  { print: console.log, setImmediate, TextEncoder, atob, btoa, HermesInternal: { hasPromise: () => true } },
  { filename: process.argv[1], displayErrors: false },
)`;

const scratch = mkdtempSync(join(tmpdir(), 'officiating-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
let fileCount = 0;

function scratchFile(text: string) {
  const path = join(scratch, `${++fileCount}.js`);
  writeFileSync(path, text);
  return path;
}

async function output(command: string, options: string[], timeZone = TIME_ZONE) {
  const env = { ...process.env, TZ: timeZone };
  return (await promisify(execFile)(command, options, { env, maxBuffer: Infinity })).stdout;
}

export const bundleOf = (platform: Platform) => {
  const { fileMetadata } = JSON.parse(readFileSync(`${EXPORT_FOLDER}/metadata.json`, 'utf8'));
  return readFileSync(`${EXPORT_FOLDER}/${fileMetadata[platform].bundle}`, 'utf8');
};

/** A TypeScript file and its imports as one script, with `JOB_JSON` holding the job. */
export function scriptOf(entry: string, job: unknown) {
  const [script] = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    target: 'es2016',
    // esbuild's own spread is slow, and would pad every timing.
    supported: { 'object-rest-spread': true },
  }).outputFiles;
  return `var JOB_JSON = ${JSON.stringify(JSON.stringify(job))};\n${script?.text}`;
}

export const drivenApp = (job: Job) =>
  `${scriptOf('testing/native/driver.ts', job)}\n${bundleOf(job.platform)}`;

/** Compiles as a release build does, and gives the path of the bytecode. */
export async function compile(script: string) {
  const source = scratchFile(script);
  await output(COMPILER, ['-O', '-emit-binary', ...HERMES_SYNTAX, '-out', `${source}.hbc`, source]);
  return `${source}.hbc`;
}

export const runOnHermes = async (options: string[], timeZone?: string): Promise<Outcome> =>
  JSON.parse(await output(HERMES_PATH ?? 'hermes', ['-Xmicrotask-queue', ...options], timeZone));

export const hermesHasIntl = async () =>
  (await output(HERMES_PATH ?? 'hermes', ['-w', scratchFile('print(typeof Intl)')])).trim() === 'object';

/** One run of the app, from launch to the last step. */
export async function runApp(engine: Engine, job: Job): Promise<Outcome> {
  const source = scratchFile(drivenApp(job));
  if (engine === 'Hermes') return runOnHermes(['-lazy', ...HERMES_SYNTAX, source], job.timeZone);
  return JSON.parse(await output(process.execPath, ['-e', IN_NODE_VM, source], job.timeZone));
}
