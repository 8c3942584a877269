import { findSpeechProblem } from './speechProblem';

function findProblem({ meeting = {}, self = {}, status = {} }) {
  return findSpeechProblem(
    {
      meeting: { ai_interpretation: true, ...meeting },
      self: { spoken_lang: 'en', interpret_lang: 'fr', ...self },
    },
    { transcription: 'available', interpretation: 'available', ...status },
    { spoken_languages: ['en'] },
  );
}

describe('findSpeechProblem', () => {
  it.each([
    [null, {}],
    ['transcription', { status: { transcription: 'unavailable' } }],
    [null, { status: { transcription: 'unavailable' }, meeting: { ai_interpretation: false } }],
    ['interpretation', { status: { interpretation: 'unavailable' } }],
    [null, { status: { interpretation: 'unavailable' }, self: { interpret_lang: '' } }],
    ['spokenLanguage', { self: { spoken_lang: 'pl' } }],
  ])('returns %s for %j', (expectedProblem, overrides) => {
    expect(findProblem(overrides)).toBe(expectedProblem);
  });
});
