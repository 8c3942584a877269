import { initI18n } from '@/i18n';
import type { SystemNotice } from '@/shared/services/messaging/models';

import { createTestContact } from '../../../../testing/chatFactories';
import { describeNotice } from './describeMessage';

const MEMBER = createTestContact({ id: 'priya', displayName: 'Priya Nair' });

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
        actor: createTestContact(),
        isOwn: false,
        ownUserId: 'amara',
        isRefused: false,
        findProfile: (userId) => (userId === MEMBER.id ? MEMBER : null),
      }),
    ).toBe(expectedText);
  });
});
