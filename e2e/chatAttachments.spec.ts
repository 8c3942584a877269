import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { pressButton } from './support/accounts';
import { openChat, openTwoPhones, pickFiles, pickOversizedFile } from './support/chat';
import { expect, test } from './support/fixtures';
import { queryServerDatabase } from './support/stack';

test(
  'rejects a 5.1 GiB file before uploading',
  { tag: '@acceptance-03' },
  async ({ openPhone }) => {
    const { sender } = await openTwoPhones(openPhone);

    await pickOversizedFile(sender.page, 'Survey.zip');

    await expect(sender.page.getByRole('alertdialog')).toContainText(
      'Files can be up to 5 GB. “Survey.zip” is over that limit (5.1 GB)',
    );
    expect(
      await queryServerDatabase('SELECT id FROM uploads_attachment WHERE owner_id = $1', [
        sender.user.id,
      ]),
    ).toEqual([]);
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

test('keeps a recording as a draft after leaving the chat and restarting', async ({
  openPhone,
}) => {
  const { sender, recipient } = await openTwoPhones(openPhone);
  await sender.page.getByRole('button', { name: 'Record a voice message' }).hover();
  await sender.page.mouse.down();
  await expect(sender.page.getByRole('timer')).toHaveText(/0:(0[1-9]|[1-5]\d)/);
  await sender.page.mouse.move(360, 600, { steps: 4 });
  await sender.page.mouse.up();

  await pressButton(sender.page, 'Back');
  await expect(sender.page.getByText('Draft: Voice message')).toBeVisible();
  await sender.page.goto('/');
  await openChat(sender.page, 'Draft: Voice message');
  await pressButton(sender.page, 'Send');

  await expect(recipient.page.getByRole('button', { name: 'Voice message' })).toBeVisible();
});
