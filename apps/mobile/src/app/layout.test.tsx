import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { openLink, SAFE_AREA_INSETS } from '../../testing/device';
import { pressButton } from '../../testing/pressButton';
import { createAppFixture } from '../../testing/renderApp';
import { getHostAncestors } from '../../testing/tree';

function countAppliedInsets(element: ReactTestInstance, edge: 'top' | 'bottom') {
  const property = edge === 'top' ? 'paddingTop' : 'paddingBottom';
  return getHostAncestors(element).filter(
    ({ props }) => StyleSheet.flatten(props.style)?.[property] === SAFE_AREA_INSETS[edge],
  ).length;
}

const getButton = (name: string) => screen.getByRole('button', { name });

async function openSignIn() {
  const { launchApp, setSession } = createAppFixture();
  await setSession({ status: 'signedOut', hint: null, reason: null });
  await launchApp();
  return { first: screen.getByRole('heading'), last: getButton('Request organisation setup') };
}

async function openTabs() {
  await createAppFixture().launchApp();
  return { first: getButton('New group'), last: screen.getByRole('tab', { name: 'Settings' }) };
}

async function openConversation() {
  await createAppFixture().launchApp();
  await pressButton(/Kenji Sato/);
  return { first: getButton('Back'), last: screen.getByPlaceholderText('Message') };
}

async function openNewGroup() {
  await createAppFixture().launchApp();
  await pressButton('New group');
  return { first: getButton('Back'), last: getButton('Next') };
}

async function openMeetingRoom() {
  await createAppFixture().launchApp();
  await openLink('conclave://j/abc');
  await pressButton('Join meeting');
  return {
    first: await screen.findByRole('button', { name: 'Minimise' }),
    last: getButton('More options'),
  };
}

it.each([openSignIn, openTabs, openConversation, openNewGroup, openMeetingRoom])(
  'applies each safe-area inset once after %p',
  async (openScreen) => {
    const { first, last } = await openScreen();

    expect(countAppliedInsets(first, 'top')).toBe(1);
    expect(countAppliedInsets(last, 'bottom')).toBe(1);
  },
);

it.each([openConversation, openNewGroup])(
  'keeps the footer directly above the keyboard after %p',
  async (openScreen) => {
    const { last } = await openScreen();

    // The keyboard covers the bottom inset, so the offset removes that padding again.
    expect(getHostAncestors(last).find(({ props }) => props.behavior === 'padding')).toHaveProp(
      'keyboardVerticalOffset',
      -SAFE_AREA_INSETS.bottom,
    );
  },
);

it('lets a form be submitted with one tap while the keyboard is open', async () => {
  await openSignIn();

  const scrollView = getHostAncestors(getButton('Sign in')).find(({ props }) => props.bottomOffset);

  expect(scrollView).toHaveProp('keyboardShouldPersistTaps', 'handled');
});
