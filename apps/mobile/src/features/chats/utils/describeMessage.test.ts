import { initI18n } from '@/i18n';
import type { SystemNotice } from '@/shared/services/messaging/models';

import { describeNotice } from './describeMessage';

const NAMES: Record<string, string> = { kenji: 'Kenji Sato', priya: 'Priya Nair' };

beforeAll(() => initI18n('en-GB'));

describe('describeNotice', () => {
  it.each<[SystemNotice, string]>([
    [{ type: 'membersRemoved', userIds: ['amara'] }, 'Kenji Sato removed you'],
    [
      { type: 'membersAdded', userIds: ['amara', 'priya', 'a', 'b', 'c'] },
      'Kenji Sato added you, Priya Nair, Someone and 2 others',
    ],
    [
      { type: 'timerChanged', disappearSeconds: 3600 },
      'Kenji Sato set messages to disappear after 1 hour',
    ],
    [
      { type: 'timerChanged', disappearSeconds: null },
      'Kenji Sato turned off disappearing messages',
    ],
  ])('describes %j', (notice, expectedText) => {
    expect(
      describeNotice(notice, {
        actorId: 'kenji',
        ownUserId: 'amara',
        isRefused: false,
        findName: (userId) => NAMES[userId],
      }),
    ).toBe(expectedText);
  });
});
