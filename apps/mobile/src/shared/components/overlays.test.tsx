import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { useState, type ComponentType } from 'react';
import { Keyboard } from 'react-native';

import { SAFE_AREA_INSETS } from '../../../testing/device';
import { pressButton } from '../../../testing/pressButton';
import { renderElement } from '../../../testing/render';
import { AppCoveredContext, useConfirm } from '../hooks';
import { Button } from './Button';
import { NativeModal } from './NativeModal';
import { Sheet } from './Sheet';
import { Text } from './Text';

const Stack = createNativeStackNavigator();

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Overlay" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {null}
      </Sheet>
    </>
  );
}

function DialogOpener() {
  const confirm = useConfirm();
  return (
    <Button label="Open" onPress={() => void confirm({ title: 'Overlay', confirmLabel: 'OK' })} />
  );
}

function ModalOpener() {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <Button label="Open" onPress={() => setIsOpen(true)} />;
  return (
    <NativeModal>
      <Text>Overlay</Text>
    </NativeModal>
  );
}

async function openOverlay(Opener: ComponentType) {
  let navigateAway = () => {};
  await renderElement(
    <Stack.Navigator>
      <Stack.Screen name="First">
        {({ navigation }) => {
          navigateAway = () => navigation.navigate('Second');
          return <Opener />;
        }}
      </Stack.Screen>
      <Stack.Screen name="Second">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  await pressButton('Open');
  await screen.findByText('Overlay');
  return { navigateAway: () => act(async () => navigateAway()) };
}

it.each([SheetOpener, DialogOpener, ModalOpener])(
  '%p hides when another screen opens',
  async (Opener) => {
    const { navigateAway } = await openOverlay(Opener);

    await navigateAway();

    expect(screen.queryByText('Overlay', { includeHiddenElements: true })).toBeNull();
  },
);

describe.each([SheetOpener, DialogOpener])('%p', (Opener) => {
  it('hides its screen from screen readers', async () => {
    await openOverlay(Opener);

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await openOverlay(Opener);

    expect(dismiss).toHaveBeenCalled();
  });
});

it('ends a sheet above the home indicator', async () => {
  await openOverlay(SheetOpener);

  expect(screen.getByLabelText('Overlay')).toHaveStyle({
    paddingBottom: SAFE_AREA_INSETS.bottom + 12,
  });
});

it('hides a native modal under the app lock', async () => {
  await renderElement(
    <AppCoveredContext value={true}>
      <ModalOpener />
    </AppCoveredContext>,
  );

  await pressButton('Open');

  expect(screen.queryByText('Overlay', { includeHiddenElements: true })).toBeNull();
});
