import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartCall } from '../hooks/useCalls';
import type { CallPeer } from '../services/calls';
import { IconButton, type IconButtonProps } from './IconButton';

interface CallButtonProps extends Partial<Pick<IconButtonProps, 'label' | 'color' | 'size'>> {
  peer: CallPeer;
  hasVideo?: boolean;
}

export function CallButton({ peer, hasVideo = false, ...buttonProps }: CallButtonProps): ReactNode {
  const { t } = useTranslation('calls');
  const startCall = useStartCall();
  return (
    <IconButton
      icon={hasVideo ? 'videocam-outline' : 'call-outline'}
      iconSize={hasVideo ? 24 : 22}
      label={t(hasVideo ? 'video.callPerson' : 'audio.callPerson', { name: peer.displayName })}
      color="primary"
      onPress={() => startCall(peer, { hasVideo })}
      {...buttonProps}
    />
  );
}
