import type { MeetingSpeechState, OpenMeetingSnapshot } from '@/shared/services/meetings';
import { isAiEnabled } from '@/shared/utils/isAiEnabled';

import type { LanguageCoverage } from './languageOptions';

export type SpeechProblem = 'transcription' | 'interpretation' | 'spokenLanguage';

/** Returns the most serious reason why an AI feature that is on does not serve this participant. */
export function findSpeechProblem(
  { meeting, self }: OpenMeetingSnapshot,
  status: MeetingSpeechState['status'],
  coverage: LanguageCoverage | undefined,
): SpeechProblem | null {
  if (!meeting || !isAiEnabled(meeting)) return null;
  if (status.transcription === 'unavailable') return 'transcription';
  const isInterpreted = meeting.ai_interpretation && self.interpret_lang;
  if (isInterpreted && status.interpretation === 'unavailable') return 'interpretation';
  return coverage && !coverage.spoken_languages.includes(self.spoken_lang)
    ? 'spokenLanguage'
    : null;
}
