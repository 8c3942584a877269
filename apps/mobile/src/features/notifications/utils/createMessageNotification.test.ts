import { initI18n } from '@/i18n';

import { createTestIncomingMessage } from '../../../../testing/chatFactories';
import { createMessageNotification } from './createMessageNotification';

beforeAll(() => initI18n('en-GB'));

describe('createMessageNotification', () => {
  it.each([
    ['nameAndMessage', { title: 'Kenji Sato', body: 'Hello' }],
    ['nameOnly', { title: 'Kenji Sato', body: 'New message' }],
    ['none', { title: 'Conclave', body: 'New message' }],
  ] as const)('applies the %s preview', (preview, expected) => {
    expect(createMessageNotification(createTestIncomingMessage(), 'Hello', preview)).toMatchObject(
      expected,
    );
  });

  it('never shows the text of a disappearing message', () => {
    const message = createTestIncomingMessage({ isDisappearing: true });

    expect(createMessageNotification(message, 'Hello', 'nameAndMessage').body).toBe('New message');
  });
});
