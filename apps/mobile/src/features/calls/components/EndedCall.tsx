import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { translateError } from '@/i18n';
import { Screen, Text } from '@/shared/components';
import { useAppServices } from '@/shared/hooks';
import type { CallSession, EndedCallSnapshot } from '@/shared/services/calls';

import { describeOutcome, hasOutcomeScreen } from '../utils/outcomes';
import { CallAction, CallActions } from './CallActions';
import { PeerSummary } from './PeerSummary';

interface EndedCallProps {
  session: CallSession;
  snapshot: EndedCallSnapshot;
}

export function EndedCall({ session, snapshot: { reason, error } }: EndedCallProps): ReactNode {
  const { t } = useTranslation(['calls', 'common']);
  const { calls } = useAppServices();
  const { peer, hasVideo } = session.context;
  const outcome = describeOutcome(reason);

  useEffect(() => {
    if (outcome) AccessibilityInfo.announceForAccessibility(outcome);
  }, [outcome]);

  return (
    <Screen>
      <PeerSummary peer={peer} status={outcome}>
        {reason === 'failed' && (
          <Text role="alert" color="warning" align="center">
            {translateError(error)}
          </Text>
        )}
      </PeerSummary>
      {hasOutcomeScreen(reason) && (
        <CallActions>
          <CallAction
            icon="close"
            label={t('common:actions.close')}
            onPress={() => calls.dismissEndedCall()}
          />
          <CallAction
            icon={hasVideo ? 'videocam' : 'call'}
            backgroundColor="successFill"
            label={t('actions.callAgain')}
            onPress={() => calls.startCall(peer, { hasVideo })}
          />
        </CallActions>
      )}
    </Screen>
  );
}
