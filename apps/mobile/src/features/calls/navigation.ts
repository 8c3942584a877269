import type { ScreenTable } from '@/app/navigation/types';

import { CallScreen } from './screens/CallScreen';
import { NewCallScreen } from './screens/NewCallScreen';

export type CallsParamList = { Call: undefined; NewCall: undefined };

export const callScreens: ScreenTable<CallsParamList> = {
  Call: {
    component: CallScreen,
    isAlwaysDark: true,
    isLockExempt: true,
    options: { animation: 'fade', gestureEnabled: false },
  },
  NewCall: { component: NewCallScreen },
};
