import { initI18n, translateError } from '.';

beforeAll(() => initI18n('en-GB'));

describe('translateError', () => {
  it('finds a code in a feature namespace', () => {
    expect(translateError({ code: 'group_too_large' })).toBe(
      'A group can have at most 1,000 members.',
    );
  });

  it.each([{ code: 'unlisted_code' }, new Error('internal detail'), null])(
    'uses the generic text for %p',
    (error) => {
      expect(translateError(error)).toBe('That didn’t work. Please try again.');
    },
  );
});
