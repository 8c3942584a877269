import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppResume } from './useAppResume';
import { usePlatform } from './usePlatform';
import { useToast } from './useToast';

/** Requests the QR scanner's permission, and notices when it is granted in the system settings. */
export function useCameraPermission(): UseQueryResult<boolean> {
  const { qrScanner } = usePlatform();
  const { showError } = useToast();
  const permission = useQuery({
    queryKey: ['permissions', 'camera'],
    queryFn: () => qrScanner.requestPermission(),
    // Android's permission dialog causes a focus change, which would repeat the request.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });

  async function refetchIfGranted(): Promise<void> {
    if (permission.data === false && (await qrScanner.hasPermission())) await permission.refetch();
  }
  useAppResume(() => void refetchIfGranted().catch(showError));
  return permission;
}
