import { expect, test } from './support/fixtures';
import { readAudioEnergyByTrack } from './support/media';
import { chooseMoreOption, getButton } from './support/meetings';
import {
  ACTION,
  chooseLanguage,
  findAgent,
  getCaptions,
  openMinutes,
  REMARK,
  speakText,
  speakTextInNoise,
  speakUntilRecognised,
  startBilingualMeeting,
  UNCLEAR_LABEL,
} from './support/speech';

test(
  'minutes exist in English and French, with speaker and time',
  { tag: '@acceptance-07' },
  async ({ openPhone }) => {
    const { host, guest, meeting, api, enableAi } = await startBilingualMeeting(openPhone);
    await enableAi({ ai_minutes: true });
    await speakUntilRecognised(host, meeting.id, ACTION, 'police station tomorrow');
    await speakUntilRecognised(guest, meeting.id, REMARK, 'water level');

    await api.endMeeting(meeting.id);

    // Each pattern runs to the end of the card, so it also asserts that the point is not flagged.
    await expect(await openMinutes(host)).toContainText([
      /Amara Okafor\d+:\d\d.*police station.*\.$/,
      /Élodie Marchand\d+:\d\d.*water level.*\.$/,
    ]);
    await expect(await openMinutes(guest)).toContainText([
      /Amara Okafor\d+:\d\d.*demain/,
      /Élodie Marchand\d+:\d\d.*eau/,
    ]);
    const hasNotText = /(Amara Okafor|Élodie Marchand)\d+:\d\d/;
    for (const page of [host, guest]) {
      await expect(page.getByRole('listitem').filter({ hasNotText })).toHaveCount(0);
    }
  },
);

test('noisy speech is flagged in the minutes', async ({ openPhone }) => {
  const { host, meeting, api, enableAi } = await startBilingualMeeting(openPhone);
  await enableAi({ ai_minutes: true });
  await speakTextInNoise(host, `${REMARK} ${ACTION}`);

  await api.endMeeting(meeting.id);

  await expect((await openMinutes(host)).first()).toContainText(UNCLEAR_LABEL);
});

test('overlapping speech is flagged in the minutes', async ({ openPhone }) => {
  const { host, guest, meeting, api, enableAi } = await startBilingualMeeting(openPhone);
  await enableAi({ ai_minutes: true });
  await Promise.all([speakText(host, ACTION), speakText(guest, REMARK)]);

  await api.endMeeting(meeting.id);

  await expect(await openMinutes(host)).toContainText([UNCLEAR_LABEL, UNCLEAR_LABEL]);
});

test('captions follow the reading language from Pre-join onwards', async ({ openPhone }) => {
  const { host, guest, enableAi } = await startBilingualMeeting(openPhone, 'Português');
  await enableAi({ ai_captions: true });
  await speakText(host, REMARK);
  await expect(getCaptions(guest)).toContainText('água');

  await getButton(guest, 'Caption language: Português').click();
  await chooseLanguage(guest, 'Français');
  await speakText(host, ACTION);

  await expect(getCaptions(guest)).toContainText('demain');
  await expect(getCaptions(host)).toContainText('tomorrow');
});

test('a French listener hears an interpretation that the speaker does not', async ({
  openPhone,
}) => {
  const { host, guest, meeting, enableAi } = await startBilingualMeeting(openPhone);
  await enableAi({ ai_interpretation: true });
  for (const page of [host, guest]) {
    await chooseMoreOption(page, 'Interpretation');
    await chooseLanguage(page, 'Français');
  }
  await expect.poll(async () => (await findAgent(meeting.id)).tracks).toHaveLength(2);
  const countAudibleTracks = async (page: typeof host) =>
    (await readAudioEnergyByTrack(page)).filter((energy) => energy > 0.001).length;

  await speakText(host, ACTION);

  await expect.poll(() => countAudibleTracks(guest)).toBe(2);
  expect(await countAudibleTracks(host)).toBe(0);
});

test('the agent is in the room only while AI is on', async ({ openPhone }) => {
  const { meeting, api, enableAi } = await startBilingualMeeting(openPhone);
  expect(await findAgent(meeting.id)).toBeUndefined();

  await enableAi({ ai_captions: true });
  expect(await findAgent(meeting.id)).toBeDefined();

  await api.updateSettings(meeting.id, { ai_captions: false });
  await expect.poll(() => findAgent(meeting.id)).toBeUndefined();
});
