import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getMailDirectory } from '../../scripts/stack/config';
import { stackConfig } from './stack';

// Django's file backend ends each message with this line.
const MESSAGE_SEPARATOR = '-'.repeat(79);

function findLatestMail(recipient: string, pattern: RegExp) {
  const directory = getMailDirectory(stackConfig);
  return (existsSync(directory) ? readdirSync(directory).sort() : [])
    .flatMap((name) => readFileSync(path.join(directory, name), 'utf8').split(MESSAGE_SEPARATOR))
    .findLast((message) => message.includes(`To: ${recipient}`) && pattern.test(message));
}

/** Returns the source of the latest mail to `recipient` that matches `pattern`. */
export async function waitForMail(recipient: string, pattern: RegExp) {
  await expect.poll(() => findLatestMail(recipient, pattern)).toBeDefined();
  return findLatestMail(recipient, pattern)!;
}
