// Starts the server, its workers, the relay, Metro for the phone and the browser preview.
import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './lib/paths';
import {
  createBackgroundCommands,
  createExpoCommand,
  createManageCommand,
  createServerCommand,
} from './stack/commands';
import {
  createStackConfig,
  getMailDirectory,
  LOOPBACK_ADDRESS,
  type StackConfig,
} from './stack/config';
import { findMissingPrerequisites } from './stack/prerequisites';
import { type Command, runCommand } from './stack/processes';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find((entry) => entry.family === 'IPv4' && !entry.internal);
  return lanEntry?.address ?? LOOPBACK_ADDRESS;
}

function createBundlerCommands({ host, ports, serverUrl }: StackConfig): Command[] {
  const env = { EXPO_PUBLIC_SERVER_URL: serverUrl, BROWSER: 'none' };
  return [
    createExpoCommand({
      name: 'metro',
      args: ['start', '--dev-client', `--port=${ports.metro}`],
      cwd: MOBILE_DIRECTORY,
      env: { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    }),
    createExpoCommand({
      name: 'preview',
      args: ['start', '--web', `--port=${ports.preview}`],
      cwd: PREVIEW_DIRECTORY,
      env,
    }),
  ];
}

function toShellCommand({ executable, args, name, cwd, env }: Command): ConcurrentlyCommandInput {
  const words = [executable, ...args].map((word) => JSON.stringify(word));
  // `exec` also stops concurrently from stripping the first and last quotation marks.
  return { name, command: `exec ${words.join(' ')}`, cwd, env };
}

async function main(): Promise<void> {
  const config = createStackConfig(process.env.DEV_HOST ?? getLanAddress());
  const missingPrerequisites = await findMissingPrerequisites(config);
  if (missingPrerequisites.length > 0) {
    console.error(missingPrerequisites.join('\n'));
    process.exit(1);
  }

  await mkdir(config.outputDirectory, { recursive: true });
  console.log('Applying migrations…');
  await runCommand(createManageCommand(config, 'migrate'));
  console.log(await runCommand(createManageCommand(config, 'seed')));
  console.log(`Preview  ${config.previewUrl}`);
  console.log(`Phone    http://${config.host}:${config.ports.metro} (in a development build)`);
  console.log(`Server   ${config.serverUrl}`);
  console.log(`Console  ${config.serverUrl}/console/`);
  console.log(`Mail     ${getMailDirectory(config)} (files; nothing is sent)\n`);

  const commands = [
    createServerCommand(config, '--reload', '--no-access-log'),
    ...createBackgroundCommands(config),
    ...createBundlerCommands(config),
  ];
  const { result } = concurrently(commands.map(toShellCommand), {
    killOthersOn: ['failure'],
    prefixColors: 'auto',
  });
  // concurrently has already printed the name and exit code of the program that failed.
  await result.catch(() => process.exit(1));
}

void main();
