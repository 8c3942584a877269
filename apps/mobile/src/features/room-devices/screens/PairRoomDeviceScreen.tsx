import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, OfflineBanner } from '@/shared/components';
import { useAccountServices, useIsOnline } from '@/shared/hooks';
import type { PairingRequest } from '@/shared/services/api/roomDevices';

import { PairingCodeForm } from '../components/PairingCodeForm';
import { PairingConfirmation, type PairingCandidate } from '../components/PairingConfirmation';
import { PairingScanner } from '../components/PairingScanner';

export function PairRoomDeviceScreen(): ReactNode {
  const { t } = useTranslation('rooms');
  const { api } = useAccountServices();
  const isOnline = useIsOnline();
  const [isManual, setIsManual] = useState(false);
  const [candidate, setCandidate] = useState<PairingCandidate | null>(null);

  async function lookUpCode(request: PairingRequest): Promise<void> {
    setCandidate({ request, device: await api.roomDevices.lookUpCode(request) });
  }

  const header = (
    <>
      <Header title={t('pair.title')} />
      <OfflineBanner isOffline={!isOnline} />
    </>
  );
  if (candidate) {
    return (
      <PairingConfirmation {...candidate} header={header} onCancel={() => setCandidate(null)} />
    );
  }
  const PairingInput = isManual ? PairingCodeForm : PairingScanner;
  return (
    <PairingInput
      header={header}
      onSubmit={lookUpCode}
      onSwitchInput={() => setIsManual(!isManual)}
    />
  );
}
