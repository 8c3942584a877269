import { rm, truncate, writeFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { getField, openSignedInPhone, pressButton } from './accounts';
import type { OpenPhone } from './fixtures';

type ChooserFiles = Parameters<Page['setInputFiles']>[1];

export function getMessage(page: Page, text: string) {
  return page.getByRole('listitem').filter({ hasText: text });
}

export function getMessageState(page: Page, text: string, stateLabel: string) {
  return getMessage(page, text).getByRole('img', { name: stateLabel, exact: true });
}

/** The list recycles its rows, so their order in the document is not their order on screen. */
export function readMessagesFromTop(page: Page) {
  return page
    .getByRole('listitem')
    .evaluateAll((rows) =>
      rows
        .toSorted(
          (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map((row) => row.textContent),
    );
}

export async function openChat(page: Page, title: string) {
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('button', { name: 'More options' })).toBeVisible();
}

/** Goes from the Chats tab to a conversation with the user who has `email`. */
export async function startChat(page: Page, email: string) {
  await pressButton(page, 'New chat');
  await page.getByRole('searchbox').fill(email);
  await openChat(page, email);
}

export async function sendText(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await pressButton(page, 'Send');
}

/** Presses a row of the open sheet and waits for the row to go. */
export async function chooseSheetAction(
  page: Page,
  name: string,
  role: 'button' | 'radio' | 'checkbox' = 'button',
) {
  const row = page.getByRole('dialog').getByRole(role, { name });
  await row.click();
  await expect(row).toBeHidden();
}

export async function chooseChatAction(page: Page, name: string) {
  await pressButton(page, 'More options');
  await chooseSheetAction(page, name);
}

export async function openMessageMenu(page: Page, text: string) {
  await getMessage(page, text).last().getByRole('button', { name: 'Message options' }).click();
}

export async function pickFiles(
  page: Page,
  source: 'File' | 'Photo or video',
  files: ChooserFiles,
) {
  await pressButton(page, 'Attach');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    chooseSheetAction(page, source),
  ]);
  await fileChooser.setFiles(files);
}

/** Picks a sparse file of 5.1 GiB, and waits for the dialog that refuses it. */
export async function pickOversizedFile(page: Page, name: string) {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, '');
  await truncate(filePath, Math.round(5.1 * 1024 ** 3));
  await pickFiles(page, 'File', filePath);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await rm(filePath);
}

export async function selectPerson(page: Page, email: string) {
  await page.getByRole('searchbox').fill(email);
  await page.getByRole('checkbox', { name: email }).click();
}

export async function readSafetyNumber(page: Page) {
  return page.getByRole('group', { name: 'Safety number' }).innerText();
}

/** Signs in two phones. The sender is in the conversation, and the recipient on the Chats tab. */
export async function openTwoPhones(openPhone: OpenPhone) {
  const [sender, recipient] = await Promise.all([
    openSignedInPhone(openPhone, 'Amara Okafor'),
    openSignedInPhone(openPhone, 'Kenji Sato'),
  ]);
  await startChat(sender.page, recipient.user.email);
  return { sender, recipient };
}

export async function pickEmoji(page: Page, emoji: string) {
  // The keys of rn-emoji-keyboard have no role, and their text ignores pointer events.
  await page.locator('[tabindex="0"]', { hasText: emoji }).last().click();
}
