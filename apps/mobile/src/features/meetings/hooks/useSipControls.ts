import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccountServices, useToast } from '@/shared/hooks';
import { hasErrorCode, type Schemas } from '@/shared/services/api';

const REFETCH_INTERVAL_MS = 2000;
const FORBIDDEN_ERROR_CODES = ['equipment_unavailable_with_e2ee', 'sip_not_allowed'];

export interface SipControls {
  status: UseQueryResult<Schemas['SipStatus']>;
  /** Whether `status` failed because of the meeting's encryption or policy. */
  isForbidden: boolean;
  isUpdating: boolean;
  setDialIn: (isEnabled: boolean) => void;
  dialSystem: (systemId: string) => void;
  hangUpSystem: (systemId: string) => void;
}

export function useSipControls(meetingId: string): SipControls {
  const { sip } = useAccountServices().api;
  const { showError } = useToast();
  const status = useQuery({
    queryKey: ['sipStatus', meetingId],
    queryFn: () => sip.getStatus(meetingId),
    // Without data, each refetch would replace the error message with the loading state.
    refetchInterval: ({ state }) => state.data !== undefined && REFETCH_INTERVAL_MS,
    retry: false,
    gcTime: 0,
  });
  const update = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onError: showError,
    onSettled: () => status.refetch(),
  });
  return {
    status,
    isForbidden: FORBIDDEN_ERROR_CODES.some((code) => hasErrorCode(status.error, code)),
    isUpdating: update.isPending,
    setDialIn: (isEnabled) => update.mutate(() => sip.setDialIn(meetingId, isEnabled)),
    dialSystem: (systemId) => update.mutate(() => sip.dialSystem(meetingId, systemId)),
    hangUpSystem: (systemId) => update.mutate(() => sip.hangUpSystem(meetingId, systemId)),
  };
}
