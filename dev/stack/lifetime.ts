import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { runScript } from '@/scripts/run-script';
import { LOCAL_ONLY, SAMPLE_DIR } from '../server/environment';

const cleanUps: (() => unknown)[] = [];
let ending: Promise<unknown> | null = null;

export function atEnd(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

function end(): Promise<unknown> {
  return (ending ??= Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp())));
}

/** Starts a program that is interrupted, and waited for, when this one ends. */
export function startChild(
  command: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): { child: ChildProcess; exited: Promise<number> } {
  const child = spawn(command, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...LOCAL_ONLY, SAMPLE_DIR, ...options.env },
  });
  const exited = once(child, 'exit').then(([code]) => (code as number | null) ?? 1);
  atEnd(() => {
    child.kill('SIGINT');
    return exited;
  });
  return { child, exited };
}

/** Runs `main`, and ends all that it started when it returns its exit code, fails or is interrupted. */
export function runStack(main: () => Promise<number>): void {
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  runScript(async () => process.exit(await Promise.race([main(), interrupted]).finally(end)));
}
