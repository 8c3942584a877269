import { messagePayloadSchema } from './payloads';

function isContentValid(content: object) {
  return messagePayloadSchema.safeParse({ type: 'content', content }).success;
}

it.each([
  [1, false],
  [2, true],
  [10, true],
  [11, false],
])('a poll with %i options is valid: %s', (optionCount, expectedValidity) => {
  const options = Array.from({ length: optionCount }, (_, index) => `Option ${index}`);
  const poll = { kind: 'poll', question: 'When?', options, isMultipleChoice: false };

  expect(isContentValid(poll)).toBe(expectedValidity);
});

it.each([
  [15 * 60_000, true],
  [15 * 60_000 + 1, false],
])('a voice message of %i ms is valid: %s', (durationMs, expectedValidity) => {
  const attachment = { id: 'attachment-1', name: 'voice.m4a', mimeType: 'audio/mp4', sizeBytes: 1 };
  const voiceMessage = { kind: 'voice', attachment, durationMs, waveform: [] };

  expect(isContentValid(voiceMessage)).toBe(expectedValidity);
});
