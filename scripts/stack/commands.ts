import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_EXECUTABLE, getServerExecutable, SERVER_DIRECTORY } from '../lib/paths';
import { getServerEnvironment, type StackConfig } from './config';
import type { Command } from './processes';

export function createPythonCommand(config: StackConfig, name: string, args: string[]): Command {
  return {
    name,
    executable: getServerExecutable('python'),
    args,
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(config),
  };
}

export function createManageCommand(config: StackConfig, name: string, ...args: string[]): Command {
  return createPythonCommand(config, name, ['manage.py', name, ...args]);
}

export function createServerCommand(config: StackConfig, ...extraArgs: string[]): Command {
  const args = [
    '-m',
    'uvicorn',
    'dev.asgi:application',
    `--host=${config.bindAddress}`,
    `--port=${config.ports.server}`,
    '--lifespan=off',
    '--ws-per-message-deflate=false',
    '--timeout-graceful-shutdown=2',
    '--timeout-keep-alive=75',
    ...extraArgs,
  ];
  return { ...createPythonCommand(config, 'server', args), port: config.ports.server };
}

function createWorkerCommand(config: StackConfig): Command {
  return createPythonCommand(config, 'worker', [
    '-m',
    'celery',
    '--app=config',
    '--quiet',
    'worker',
    '--concurrency=2',
    '--without-mingle',
    '--beat',
    `--schedule=${path.join(config.outputDirectory, 'celery-schedule')}`,
  ]);
}

export function createRelayCommand(config: StackConfig): Command {
  const variables: Record<string, string | number> = {
    HOST: config.host,
    BIND_ADDRESS: config.bindAddress,
    SERVER_PORT: config.ports.server,
    RELAY_PORT: config.ports.relay,
    RELAY_TCP_PORT: config.ports.relayTcp,
    RELAY_UDP_PORT: config.ports.relayUdp,
    RELAY_API_KEY: config.relay.apiKey,
    RELAY_API_SECRET: config.relay.apiSecret,
  };
  const template = readFileSync(path.join(SERVER_DIRECTORY, 'dev/livekit.yaml'), 'utf8');
  return {
    name: 'relay',
    executable: 'livekit-server',
    args: [],
    env: { LIVEKIT_CONFIG: template.replace(/\$\{(\w+)\}/g, (_, name) => String(variables[name])) },
    port: config.ports.relay,
  };
}

/** Returns the long-running programs that the API server needs beside it. */
export function createBackgroundCommands(config: StackConfig): Command[] {
  return [
    createRelayCommand(config),
    createWorkerCommand(config),
    { ...createManageCommand(config, 'run_meeting_agent'), name: 'agent' },
  ];
}

export function createExpoCommand(options: Omit<Command, 'executable'>): Command {
  return {
    ...options,
    executable: EXPO_EXECUTABLE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...options.env },
  };
}
