import { rm } from 'node:fs/promises';

import { createBackgroundCommands, createManageCommand, createServerCommand } from './commands';
import type { StackConfig } from './config';
import { createDatabaseIfMissing, dropDatabase } from './database';
import { type Command, runCommand, type RunningProcess, startProcess } from './processes';

export interface RunningStack {
  getProcess(name: string): RunningProcess;
  /** Kills the named process and starts it again. */
  restartProcess(name: string): Promise<void>;
  stop(): Promise<void>;
}

/** Erases the data of a config from `createIsolatedStackConfig`, then starts `commands`. */
export async function startIsolatedStack(
  config: StackConfig,
  commands: Command[] = [createServerCommand(config), ...createBackgroundCommands(config)],
): Promise<RunningStack> {
  await rm(config.outputDirectory, { recursive: true, force: true });
  await dropDatabase(config.databaseUrl);
  await createDatabaseIfMissing(config.databaseUrl);
  await runCommand(createManageCommand(config, 'migrate'));

  const entries = await Promise.all(
    commands.map(async (command) => ({
      command,
      process: await startProcess(command, config.outputDirectory),
    })),
  );

  function getEntry(name: string) {
    const entry = entries.find(({ command }) => command.name === name);
    if (!entry) throw new Error(`The stack has no process named ${name}.`);
    return entry;
  }

  return {
    getProcess: (name) => getEntry(name).process,
    async restartProcess(name) {
      const entry = getEntry(name);
      await entry.process.stop();
      entry.process = await startProcess(entry.command, config.outputDirectory);
    },
    async stop() {
      await Promise.all(entries.map((entry) => entry.process.stop()));
    },
  };
}
