import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAppServices } from '@/shared/hooks';
import { createHttpClient } from '@/shared/services/api';
import { createSpeechApi } from '@/shared/services/api/speech';
import type {
  MeetingAddress,
  MeetingSession,
  MeetingSpeechState,
} from '@/shared/services/meetings';

import type { LanguageCoverage } from '../utils/languageOptions';

const COVERAGE_STALE_TIME_MS = 10 * 60_000;

export function useMeetingSpeech({ speech }: MeetingSession): MeetingSpeechState {
  return useSyncExternalStore(speech.subscribe, speech.getSnapshot);
}

/** The languages that the engines of the meeting's server cover, once they are known. */
export function useLanguageCoverage(address: MeetingAddress): LanguageCoverage | undefined {
  const serverUrl = useAppServices().meetings.getServerUrl(address);
  return useQuery({
    queryKey: ['languageCoverage', serverUrl],
    queryFn: () => createSpeechApi(createHttpClient(serverUrl)).getLanguageCoverage(),
    staleTime: COVERAGE_STALE_TIME_MS,
  }).data;
}
