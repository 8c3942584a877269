import { screen, userEvent } from '@testing-library/react-native';

import { renderElement } from '../../../testing/render';
import { OptionSheet } from './OptionSheet';

const options = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

async function renderSheet({ isOpen = true } = {}) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderElement(
    <OptionSheet
      title="Appearance"
      options={options}
      value="light"
      isOpen={isOpen}
      {...handlers}
    />,
  );
  return handlers;
}

describe('OptionSheet', () => {
  it('renders no option while closed', async () => {
    await renderSheet({ isOpen: false });

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('marks the current value', async () => {
    await renderSheet();

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('reports the selected value and closes', async () => {
    const { onSelect, onClose } = await renderSheet();

    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(onSelect).toHaveBeenCalledWith('dark');
    expect(onClose).toHaveBeenCalled();
  });
});
