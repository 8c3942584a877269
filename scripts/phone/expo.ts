import { MOBILE_DIRECTORY } from '../lib/paths';
import { createExpoCommand } from '../stack/commands';
import { runCommand } from '../stack/processes';

export const LINK_HOST = 'conclave.example';

/** Runs an Expo command with the settings of a release build. */
export function runExpo(args: string[], env: Record<string, string> = {}): Promise<string> {
  const releaseEnv = {
    EXPO_PUBLIC_SERVER_URL: `https://${LINK_HOST}`,
    INVITE_LINK_HOSTS: LINK_HOST,
  };
  return runCommand(
    createExpoCommand({
      name: 'expo',
      args,
      cwd: MOBILE_DIRECTORY,
      env: { ...releaseEnv, ...env },
    }),
  );
}
