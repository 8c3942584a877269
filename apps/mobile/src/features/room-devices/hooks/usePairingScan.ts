import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { translateError } from '@/i18n';
import { isTransientError } from '@/shared/services/api';
import type { PairingRequest } from '@/shared/services/api/roomDevices';

import { parsePairingQr } from '../utils/pairingCode';

interface PairingScan {
  /** Ignores the repeats that the camera reports while a code stays in view. */
  handleScan: (content: string) => void;
  isPending: boolean;
  errorMessage: string | null;
  /** Set when the same code may succeed on another attempt. */
  retryLookup: (() => void) | undefined;
}

export function usePairingScan(
  lookUpCode: (request: PairingRequest) => Promise<void>,
): PairingScan {
  const lastContentRef = useRef<string>(null);
  const [isUnrelated, setIsUnrelated] = useState(false);
  const lookup = useMutation({ mutationFn: lookUpCode });
  const error = isUnrelated ? { code: 'pairing_qr_unrelated' } : lookup.error;

  return {
    handleScan(content) {
      if (content === lastContentRef.current) return;
      lastContentRef.current = content;
      const request = parsePairingQr(content);
      setIsUnrelated(request === null);
      if (request) lookup.mutate(request);
      else lookup.reset();
    },
    isPending: lookup.isPending,
    errorMessage: error && translateError(error),
    retryLookup:
      lookup.isError && isTransientError(lookup.error)
        ? () => lookup.mutate(lookup.variables)
        : undefined,
  };
}
