import { initI18n } from '@/i18n';

import { createPollSchema, toggleVote, toPollContent } from './polls';

beforeAll(() => initI18n('en-GB'));

function parsePoll(texts: string[]) {
  return createPollSchema().safeParse({
    question: 'Where?',
    options: texts.map((text) => ({ text })),
    isMultipleChoice: false,
  });
}

describe('poll form', () => {
  it('omits blank options', () => {
    expect(toPollContent(parsePoll([' Depot ', '', 'Mill']).data!).options).toEqual([
      'Depot',
      'Mill',
    ]);
  });

  it.each([
    [['Depot', ' '], 'A poll needs at least 2 options.'],
    [['Depot', 'depot '], 'This option is already in the poll.'],
  ])('rejects the second of the options %j', (texts, message) => {
    expect(parsePoll(texts).error?.issues).toMatchObject([
      { path: ['options', 1, 'text'], message },
    ]);
  });
});

describe('toggleVote', () => {
  it('replaces a single choice', () => expect(toggleVote([0], 1, false)).toEqual([1]));

  it('adds to a multiple choice', () => expect(toggleVote([0], 1, true)).toEqual([0, 1]));

  it('withdraws a chosen option', () => expect(toggleVote([0, 1], 0, true)).toEqual([1]));
});
