import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAppServices, useToast } from '@/shared/hooks';
import { createSpeechApi, type SpeechApi } from '@/shared/services/api/speech';
import type { AppServices } from '@/shared/services/appServices';

import type { Minutes } from '../utils/formatMinutes';

const POLL_INTERVAL_MS = 2000;

/** A guest's token lives in the meeting session, which stays until its ended screen is closed. */
function getSpeechApi({ meetings, session }: AppServices, meetingId: string): SpeechApi {
  const context = meetings.getSnapshot()?.context;
  const { http } = context?.preview.id === meetingId ? context : session.getServices();
  return createSpeechApi(http);
}

export function useMinutes(meetingId: string, lang?: Minutes['lang']): UseQueryResult<Minutes> {
  const services = useAppServices();
  return useQuery({
    queryKey: ['minutes', meetingId, lang],
    queryFn: () => getSpeechApi(services, meetingId).getMinutes(meetingId, lang),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => state.data?.status === 'generating' && POLL_INTERVAL_MS,
  });
}

export function useRetryMinutes(meetingId: string): UseMutationResult<void, unknown, void> {
  const services = useAppServices();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return useMutation({
    mutationFn: () => getSpeechApi(services, meetingId).retryMinutes(meetingId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['minutes', meetingId] }),
    onError: showError,
  });
}
