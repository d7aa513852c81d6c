import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const PLATFORMS = ['ios', 'android'] as const;

export type PhonePlatform = (typeof PLATFORMS)[number];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** React Native's Linux build of it is for x86-64 alone. */
export const HAS_HERMESC =
  process.platform !== 'linux' || process.arch === 'x64';

/** Gives what the program printed. A failure throws, with its error output. */
const run = (program: string, args: string[]): string =>
  execFileSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const reactNative = (...args: string[]): string =>
  run(process.execPath, [
    path.join(ROOT, 'node_modules/react-native/cli.js'),
    ...args,
  ]);

export function hermesc(...args: string[]): string {
  const program = HERMESC[process.platform];
  if (!program) {
    throw new Error(`React Native ships no hermesc for ${process.platform}.`);
  }
  return run(
    path.join(ROOT, 'node_modules/hermes-compiler/hermesc', program),
    args,
  );
}
