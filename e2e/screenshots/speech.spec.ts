import { expect, test } from '../support/fixtures';
import { chooseMoreOption, closeSheet, getButton } from '../support/meetings';
import { captureScreen } from '../support/screenshots';
import {
  ACTION,
  DECISION,
  getCaptions,
  openMinutes,
  REMARK,
  speakText,
  startBilingualMeeting,
} from '../support/speech';
import { queryServerDatabase } from '../support/stack';

test('captions, interpretation and minutes', async ({ openPhone }) => {
  const { host, guest, meeting, api, enableAi } = await startBilingualMeeting(openPhone);
  await enableAi({ ai_captions: true, ai_interpretation: true, ai_minutes: true });
  await captureScreen(host, 'speech-captions-empty');
  await speakText(guest, DECISION);
  await Promise.all([speakText(host, ACTION), speakText(guest, REMARK)]);
  await expect(getCaptions(guest)).toContainText('demain');
  await captureScreen(guest, 'speech-captions');
  await chooseMoreOption(guest, 'Interpretation');
  await guest.getByRole('radio', { name: 'Original audio' }).waitFor();
  await captureScreen(guest, 'speech-interpretation');
  await closeSheet(guest);
  await getButton(host, 'Transcript').click();
  await captureScreen(host, 'speech-transcript');
  await getButton(host, 'Back').click();

  await api.endMeeting(meeting.id);
  await getButton(guest, 'View minutes').waitFor();
  await captureScreen(guest, 'speech-ended');
  await (await openMinutes(guest)).first().waitFor();
  await captureScreen(guest, 'speech-minutes-translated');
  await guest.getByText('English', { exact: true }).click();
  await expect(guest.getByText('Original · English')).toHaveCount(0);
  await captureScreen(guest, 'speech-minutes');

  const setStatus = (status: string) =>
    queryServerDatabase('UPDATE speech_minutes SET status = $1 WHERE meeting_id = $2', [
      status,
      meeting.id,
    ]);
  await queryServerDatabase('DELETE FROM speech_minutespoint WHERE meeting_id = $1', [meeting.id]);
  await setStatus('generating');
  await openMinutes(host);
  await host.getByText('Writing the minutes').waitFor();
  await captureScreen(host, 'speech-minutes-generating');
  await setStatus('failed');
  await getButton(host, 'Try again').waitFor();
  await captureScreen(host, 'speech-minutes-failed');
  await getButton(host, 'Try again').click();
  await host.getByText('Nothing was said').waitFor();
  await captureScreen(host, 'speech-minutes-empty');
});
