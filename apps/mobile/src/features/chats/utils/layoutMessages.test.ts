import type { MessageEntry } from '@/shared/services/messaging/models';

import { layoutMessages } from './layoutMessages';

const firstEntry: MessageEntry = {
  id: '1',
  senderId: 'user-1',
  kind: 'text',
  sentAt: new Date(2027, 0, 8, 12).getTime(),
};

function layoutSecondEntry(overrides: Partial<MessageEntry>) {
  return layoutMessages([firstEntry, { ...firstEntry, id: '2', ...overrides }])[1];
}

describe('layoutMessages', () => {
  it('clusters consecutive messages from one sender', () => {
    expect(layoutSecondEntry({})).toMatchObject({ isFirstOfCluster: false, isFirstOfDay: false });
  });

  it.each([{ senderId: 'user-2' }, { sentAt: firstEntry.sentAt + 5 * 60_000 }])(
    'starts a cluster for %j',
    (overrides) => {
      expect(layoutSecondEntry(overrides)?.isFirstOfCluster).toBe(true);
    },
  );

  it('starts a day at local midnight', () => {
    expect(layoutSecondEntry({ sentAt: new Date(2027, 0, 9).getTime() })?.isFirstOfDay).toBe(true);
  });
});
