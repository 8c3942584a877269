type AiFlags = Record<'ai_captions' | 'ai_interpretation' | 'ai_minutes', boolean>;

export function isAiEnabled(meeting: AiFlags): boolean {
  return meeting.ai_captions || meeting.ai_interpretation || meeting.ai_minutes;
}
