import { randomBytes } from 'node:crypto';
import { readFile, rm, truncate, writeFile } from 'node:fs/promises';

import { pressButton } from './support/accounts';
import { openChat, openTwoPhones, pickFiles } from './support/chat';
import { expect, test } from './support/fixtures';
import { queryServerDatabase } from './support/stack';

test(
  'rejects a 5.1 GiB file before uploading',
  { tag: '@acceptance-03' },
  async ({ openPhone }, testInfo) => {
    const { sender } = await openTwoPhones(openPhone);
    const sparseFilePath = testInfo.outputPath('Survey.zip');
    await writeFile(sparseFilePath, '');
    await truncate(sparseFilePath, Math.round(5.1 * 1024 ** 3));

    await pickFiles(sender.page, 'File', sparseFilePath);

    await expect(sender.page.getByRole('alertdialog')).toContainText(
      'Files can be up to 5 GB. “Survey.zip” is over that limit (5.1 GB)',
    );
    expect(
      await queryServerDatabase('SELECT id FROM uploads_attachment WHERE owner_id = $1', [
        sender.user.id,
      ]),
    ).toEqual([]);
    await rm(sparseFilePath);
  },
);

test('delivers a file with identical content', async ({ openPhone }) => {
  const file = {
    name: 'résumé final (2).PDF',
    mimeType: 'application/pdf',
    buffer: randomBytes(200_000),
  };
  const { sender, recipient } = await openTwoPhones(openPhone);

  await pickFiles(sender.page, 'File', file);
  await pressButton(sender.page, 'Send');

  await openChat(recipient.page, 'Amara Okafor');
  const [download] = await Promise.all([
    recipient.page.waitForEvent('download'),
    pressButton(recipient.page, `Download ${file.name}`),
  ]);
  expect((await readFile(await download.path())).equals(file.buffer)).toBe(true);
});

test('plays a voice message recorded by holding the button', async ({ openPhone }) => {
  const { sender, recipient } = await openTwoPhones(openPhone);
  await sender.page.getByRole('button', { name: 'Record a voice message' }).hover();
  await sender.page.mouse.down();
  await expect(sender.page.getByRole('timer')).toHaveText(/0:(0[3-9]|[1-5]\d)/);
  await sender.page.mouse.up();
  await openChat(recipient.page, 'Voice message');

  await pressButton(recipient.page, 'Play');

  await expect(recipient.page.getByRole('slider', { name: 'Playback position' })).toHaveAttribute(
    'aria-valuenow',
    /[1-9]/,
  );
});
