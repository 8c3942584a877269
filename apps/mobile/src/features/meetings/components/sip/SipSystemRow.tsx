import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/shared/components';
import type { Schemas } from '@/shared/services/api';

import type { SipControls } from '../../hooks/useSipControls';

interface SipSystemRowProps {
  system: Schemas['SipSystem'];
  controls: SipControls;
}

export function SipSystemRow({ system, controls }: SipSystemRowProps): ReactNode {
  const { t } = useTranslation('rooms');
  const { id, name, call_state: callState } = system;
  const hasCall = callState === 'waiting' || callState === 'connected';
  return (
    <ListRow
      icon="business-outline"
      title={name}
      subtitle={callState ? t(`sip.states.${callState}`) : undefined}
      trailing={
        <IconButton
          icon={hasCall ? 'close-circle-outline' : 'call-outline'}
          color={hasCall ? 'danger' : 'primary'}
          label={t(hasCall ? 'sip.hangUp' : 'sip.call', { name })}
          isDisabled={controls.isUpdating}
          onPress={() => (hasCall ? controls.hangUpSystem(id) : controls.dialSystem(id))}
        />
      }
    />
  );
}
