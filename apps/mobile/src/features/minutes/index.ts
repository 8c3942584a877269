import type { ScreenTable } from '@/app/navigation/types';

import { MinutesScreen } from './screens/MinutesScreen';

export type MinutesParamList = { Minutes: { meetingId: string } };

export const minutesScreens: ScreenTable<MinutesParamList> = {
  Minutes: { component: MinutesScreen },
};
