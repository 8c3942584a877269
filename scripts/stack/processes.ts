import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { LOOPBACK_ADDRESS } from './config';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface Command {
  name: string;
  executable: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** The TCP port that accepts connections once the program is ready. */
  port?: number;
}

export interface RunningProcess {
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function isPortOpen(port: number, host = LOOPBACK_ADDRESS): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, host, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/** Runs `command` to completion and returns its standard output. */
export async function runCommand({ executable, args, cwd, env }: Command): Promise<string> {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(executable, args, options);
  return stdout;
}

/** Starts `command` with its output in `logDirectory`, and resolves once its port is open. */
export async function startProcess(
  { name, executable, args, cwd, env, port }: Command,
  logDirectory: string,
): Promise<RunningProcess> {
  if (port && (await isPortOpen(port))) throw new Error(`Port ${port} of ${name} is in use.`);

  mkdirSync(logDirectory, { recursive: true });
  const logPath = path.join(logDirectory, `${name}.log`);
  const logFile = openSync(logPath, 'a');
  const child = spawn(executable, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', logFile, logFile],
    // A process group of its own, so that stop() also reaches the program's children.
    detached: true,
  });
  closeSync(logFile);
  await once(child, 'spawn');

  const pid = Number(child.pid);
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const killGroup = () => process.kill(-pid, 'SIGKILL');
  process.on('exit', killGroup);
  const exitPromise = once(child, 'exit').then(() => process.off('exit', killGroup));
  const stop = async (signal: NodeJS.Signals = 'SIGKILL') => {
    if (isRunning()) process.kill(-pid, signal);
    await exitPromise;
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (port && !(await isPortOpen(port))) {
    if (!isRunning() || Date.now() > deadline) {
      await stop();
      throw new Error(`${name} did not open port ${port}:\n${readFileSync(logPath, 'utf8')}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { pid, stop };
}
